"""Limits on sign-in, registration, password reset and ID uploads.

A limit by email belongs below `arguments`, which has then validated the body.
"""

from contextlib import suppress
from hashlib import sha256

from flask import request
from redis import RedisError

from fantail.accounts.schemas import normalise_email
from fantail.api.rate_limits import get_player_key, limiter
from fantail.services import get_settings

PASSWORD_SCOPE = "password"


def _get_email_key() -> str:
    # A digest keeps addresses out of Redis and out of the limiter's log.
    return sha256(normalise_email(request.get_json()["email"]).encode()).hexdigest()


limit_sign_in_by_address = limiter.shared_limit(
    lambda: get_settings().sign_in_address_rate_limit, scope="sign-in"
)
limit_passwords_by_email = limiter.shared_limit(
    lambda: get_settings().password_rate_limit, scope=PASSWORD_SCOPE, key_func=_get_email_key
)
limit_passwords_by_player = limiter.shared_limit(
    lambda: get_settings().password_rate_limit, scope=PASSWORD_SCOPE, key_func=get_player_key
)
limit_resets_by_address = limiter.shared_limit(
    lambda: get_settings().reset_address_rate_limit, scope="reset"
)
limit_resets_by_email = limiter.shared_limit(
    lambda: get_settings().reset_account_rate_limit, scope="reset", key_func=_get_email_key
)
limit_identity_uploads = limiter.shared_limit(
    lambda: get_settings().identity_upload_rate_limit, scope="identity", key_func=get_player_key
)


def clear_password_attempts() -> None:
    """Forget the account's attempts after a correct password.

    Every attempt counts in advance, so that parallel guesses cannot pass the limit together.
    """
    for request_limit in limiter.current_limits:
        if PASSWORD_SCOPE in request_limit.request_args:
            with suppress(RedisError):
                limiter.limiter.clear(request_limit.limit, *request_limit.request_args)
