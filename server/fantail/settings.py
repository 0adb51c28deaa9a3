"""Settings. Each is read from the environment variable of the same name in upper case."""

import sys
from pathlib import Path
from typing import Literal

from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings

# gunicorn stops when a worker exits with this status. After status 1 it restarts it forever.
INVALID_SETTINGS_EXIT_CODE = 4


class Settings(BaseSettings):
    database_url: str
    redis_url: str
    secret_key: str = Field(min_length=32)

    database_pool_size: int = Field(default=10, ge=1)
    idle_transaction_timeout_seconds: float = Field(default=120, ge=0)
    rate_limit_storage_url: str | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    trusted_proxy_count: int = Field(default=0, ge=0)
    max_body_bytes: int = 64 * 1024
    public_cache_seconds: float = Field(default=1, ge=0)
    payment_gateway_class: str | None = None
    push_gateway_url: str | None = None
    ios_bundle_id: str = "nz.fantail.app"

    session_lifetime_days: int = 30
    automatic_prize_limit_cents: int = 1_000_00
    claim_period_months: int = 12
    default_weekly_limit_cents: int = 150_00
    max_weekly_limit_cents: int = 500_00
    min_top_up_cents: int = 5_00
    max_top_up_cents: int = 500_00
    min_withdrawal_cents: int = 10_00
    settlement_batch_size: int = Field(default=5_000, ge=1)

    identity_document_directory: Path = Path(__file__).parents[1] / "instance/identity-documents"
    max_identity_document_bytes: int = 5 * 1024 * 1024

    mail_server: str = "127.0.0.1"
    mail_port: int = 25
    mail_use_tls: bool = False
    mail_username: str | None = None
    mail_password: str | None = None
    mail_default_sender: str | None = None
    mail_suppress_send: bool = False

    # Limits by address are generous, because a mobile carrier puts many players behind one.
    sign_in_address_rate_limit: str = "120/minute"
    reset_address_rate_limit: str = "30/minute"
    password_rate_limit: str = "10 per 15 minutes"
    reset_account_rate_limit: str = "3 per 15 minutes;10/day"
    identity_upload_rate_limit: str = "10/hour"
    spend_rate_limit: str = "120/minute"
    top_up_rate_limit: str = "30/minute"
    bank_account_rate_limit: str = "20/hour"
    unknown_serial_rate_limit: str = "30/minute"
    unknown_serial_address_rate_limit: str = "600/minute"


def load_settings() -> Settings:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.stderr.write(f"Invalid environment. {'; '.join(problems)}\n")
        sys.exit(INVALID_SETTINGS_EXIT_CODE)
