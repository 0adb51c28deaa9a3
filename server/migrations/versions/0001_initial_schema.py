"""Initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("operator", sa.Text(), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_table(
        "draws",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "game",
            sa.Enum(
                "main",
                "bonus",
                "order",
                "keno",
                "target",
                name="gamecode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("closes_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("draw_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "scheduled",
                "open",
                "closed",
                "drawn",
                "settled",
                name="drawstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("result", sa.ARRAY(sa.SmallInteger()), nullable=True),
        sa.Column("extra_ball", sa.BigInteger(), nullable=True),
        sa.Column("bonus_ball", sa.BigInteger(), nullable=True),
        sa.Column("jackpot_cents", sa.BigInteger(), nullable=True),
        sa.Column("official_dividends", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("dividends", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint(
            "(result IS NOT NULL) = (status IN ('drawn', 'settled'))",
            name=op.f("ck_draws_result_when_drawn"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_draws")),
        sa.UniqueConstraint("game", "number", name=op.f("uq_draws_game_number")),
    )
    op.create_index(
        op.f("ix_draws_game_status_number"), "draws", ["game", "status", "number"], unique=False
    )
    op.create_table(
        "idempotency_keys",
        sa.Column(
            "owner",
            sa.Enum("player", "terminal", name="keyowner", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("owner_id", sa.BigInteger(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "operation",
            sa.Enum(
                "purchase",
                "instantPlay",
                "topup",
                "withdraw",
                "terminalSale",
                "terminalClaim",
                "void",
                name="operation",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("owner", "owner_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "players",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("dob", sa.Date(), nullable=False),
        sa.Column("mobile", sa.Text(), nullable=False),
        sa.Column("verified", sa.Boolean(), nullable=False),
        sa.Column("identity_document_name", sa.Text(), nullable=True),
        sa.Column("identity_submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "identity_rejection_reason",
            sa.Enum(
                "unreadable",
                "expired",
                "mismatch",
                "unsupported",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("weekly_limit_cents", sa.BigInteger(), nullable=False),
        sa.Column("pending_weekly_limit_cents", sa.BigInteger(), nullable=True),
        sa.Column("pending_weekly_limit_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("self_excluded_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("weekly_limit_cents >= 0", name=op.f("ck_players_weekly_limit")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_players")),
    )
    op.create_index(
        "ix_players_closed_email",
        "players",
        ["email"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_players_dob"), "players", ["dob"], unique=False)
    op.create_index(
        op.f("ix_players_email"),
        "players",
        ["email"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_players_identity_submitted_at"),
        "players",
        ["identity_submitted_at"],
        unique=False,
        postgresql_where=sa.text("identity_document_name IS NOT NULL"),
    )
    op.create_table(
        "push_backoffs",
        sa.Column("retry_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("retry_at", name=op.f("pk_push_backoffs")),
    )
    op.create_table(
        "sales_suspensions",
        sa.Column(
            "game",
            sa.Enum(
                "main",
                "bonus",
                "order",
                "keno",
                "target",
                name="gamecode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("game", name=op.f("pk_sales_suspensions")),
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("hours", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
        sa.UniqueConstraint("code", name=op.f("uq_stores_code")),
    )
    op.create_table(
        "winning_lines",
        sa.Column("ticket_id", sa.BigInteger(), nullable=False),
        sa.Column("line_index", sa.SmallInteger(), nullable=False),
        sa.Column("draw_id", sa.Text(), nullable=False),
        sa.Column("division", sa.SmallInteger(), nullable=False),
        sa.Column("player_id", sa.BigInteger(), nullable=True),
        sa.Column("batch_index", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "ticket_id", "line_index", "draw_id", name=op.f("pk_winning_lines")
        ),
    )
    op.create_index(
        op.f("ix_winning_lines_draw_id_batch_index"),
        "winning_lines",
        ["draw_id", "batch_index"],
        unique=False,
    )
    op.create_table(
        "bank_accounts",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column("account_name", sa.Text(), nullable=False),
        sa.Column("account_number", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "verified",
                "rejected",
                name="bankaccountstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_bank_accounts_player_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bank_accounts")),
    )
    op.create_index(
        op.f("ix_bank_accounts_player_id_account_number"),
        "bank_accounts",
        ["player_id", "account_number"],
        unique=True,
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.create_table(
        "favourites",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "game",
            sa.Enum(
                "main",
                "bonus",
                "order",
                "keno",
                "target",
                name="gamecode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lines", sa.LargeBinary(), nullable=False),
        sa.Column("with_bonus", sa.Boolean(), nullable=False),
        sa.Column("print_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_favourites_player_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_favourites")),
    )
    op.create_index(op.f("ix_favourites_player_id"), "favourites", ["player_id"], unique=False)
    op.create_table(
        "instant_plays",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "game_id",
            sa.Enum(
                "southern-cross",
                "paua-shells",
                "golden-bay",
                name="instantgameid",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("stake_cents", sa.BigInteger(), nullable=False),
        sa.Column("outcome", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("prize_cents", sa.BigInteger(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revealed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("claim_by", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(prize_cents > 0) = (paid_at IS NOT NULL OR claim_by IS NOT NULL)",
            name=op.f("ck_instant_plays_prize_paid_or_claimable"),
        ),
        sa.CheckConstraint(
            "stake_cents > 0 AND prize_cents >= 0", name=op.f("ck_instant_plays_amounts_in_range")
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_instant_plays_player_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_instant_plays")),
    )
    op.create_index(
        op.f("ix_instant_plays_claim_by"),
        "instant_plays",
        ["claim_by"],
        unique=False,
        postgresql_where=sa.text("claim_by IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_instant_plays_player_id"),
        "instant_plays",
        ["player_id"],
        unique=False,
        postgresql_where=sa.text("revealed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_instant_plays_player_id_id"), "instant_plays", ["player_id", "id"], unique=False
    )
    op.create_table(
        "notification_preferences",
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column("jackpot_reminder", sa.Boolean(), nullable=False),
        sa.Column("lead_hours", sa.BigInteger(), nullable=False),
        sa.Column("reminded_draw_number", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "lead_hours IN (2, 6, 24)", name=op.f("ck_notification_preferences_lead_hours")
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_notification_preferences_player_id")
        ),
        sa.PrimaryKeyConstraint("player_id", name=op.f("pk_notification_preferences")),
    )
    op.create_index(
        op.f("ix_notification_preferences_lead_hours_reminded_draw_number"),
        "notification_preferences",
        ["lead_hours", "reminded_draw_number"],
        unique=False,
        postgresql_where=sa.text("jackpot_reminder"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "jackpot_reminder",
                "results_ready",
                "insufficient_funds",
                "subscription_stopped",
                "identity",
                "bank_account",
                "topup",
                "withdrawal",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref", sa.Text(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_pending", sa.Boolean(), nullable=False),
        sa.Column("push_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_notifications_player_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_player_id_id"), "notifications", ["player_id", "id"], unique=False
    )
    op.create_index(
        "ix_notifications_push_pending",
        "notifications",
        ["id"],
        unique=False,
        postgresql_where=sa.text("push_pending"),
    )
    op.create_table(
        "password_resets",
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_password_resets_player_id")
        ),
        sa.PrimaryKeyConstraint("player_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "player_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_player_sessions_player_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_player_sessions")),
    )
    op.create_index(
        op.f("ix_player_sessions_player_id"), "player_sessions", ["player_id"], unique=False
    )
    op.create_table(
        "result_announcements",
        sa.Column("draw_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["draw_id"], ["draws.id"], name=op.f("fk_result_announcements_draw_id")
        ),
        sa.PrimaryKeyConstraint("draw_id", name=op.f("pk_result_announcements")),
    )
    op.create_table(
        "result_entries",
        sa.Column("draw_id", sa.Text(), nullable=False),
        sa.Column("operator", sa.Text(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["draw_id"], ["draws.id"], name=op.f("fk_result_entries_draw_id")),
        sa.PrimaryKeyConstraint("draw_id", "operator", name=op.f("pk_result_entries")),
    )
    op.create_table(
        "settlements",
        sa.Column("draw_id", sa.Text(), nullable=False),
        sa.Column(
            "phase",
            sa.Enum("matching", "paying", "done", name="phase", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("batch_count", sa.BigInteger(), nullable=False),
        sa.Column("dividends", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["draw_id"], ["draws.id"], name=op.f("fk_settlements_draw_id")),
        sa.PrimaryKeyConstraint("draw_id", name=op.f("pk_settlements")),
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "game",
            sa.Enum(
                "main",
                "bonus",
                "order",
                "keno",
                "target",
                name="gamecode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lines", sa.LargeBinary(), nullable=False),
        sa.Column("with_bonus", sa.Boolean(), nullable=False),
        sa.Column(
            "frequency",
            sa.Enum("everyDraw", "weekly", name="frequency", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("weekday", sa.Text(), nullable=True),
        sa.Column("close_time", sa.Time(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "paused",
                "insufficientFunds",
                "cancelled",
                name="subscriptionstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("next_draw_number", sa.BigInteger(), nullable=True),
        sa.Column("attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "refusal",
            sa.Enum(
                "insufficient_funds",
                "weekly_limit_exceeded",
                "self_excluded",
                "unverified",
                "account_closed",
                "sales_suspended",
                name="refusal",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("ticket_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(frequency = 'weekly') = (weekday IS NOT NULL AND close_time IS NOT NULL)",
            name=op.f("ck_subscriptions_weekly_draw"),
        ),
        sa.CheckConstraint(
            "(next_draw_number IS NULL) = (status IN ('paused', 'cancelled'))",
            name=op.f("ck_subscriptions_next_draw"),
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_subscriptions_player_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_game_next_draw_number_attempt_at"),
        "subscriptions",
        ["game", "next_draw_number", "attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_draw_number IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_subscriptions_player_id_id"), "subscriptions", ["player_id", "id"], unique=False
    )
    op.create_table(
        "terminals",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("store_id", sa.BigInteger(), nullable=False),
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_terminals_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_terminals")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_terminals_key_hash")),
    )
    op.create_table(
        "wallets",
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column("balance_cents", sa.BigInteger(), nullable=False),
        sa.Column("pending_withdraw_cents", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "balance_cents >= pending_withdraw_cents",
            name=op.f("ck_wallets_balance_covers_pending"),
        ),
        sa.CheckConstraint(
            "pending_withdraw_cents >= 0", name=op.f("ck_wallets_pending_not_negative")
        ),
        sa.ForeignKeyConstraint(["player_id"], ["players.id"], name=op.f("fk_wallets_player_id")),
        sa.PrimaryKeyConstraint("player_id", name=op.f("pk_wallets")),
    )
    op.create_table(
        "push_devices",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["player_id"], ["players.id"], name=op.f("fk_push_devices_player_id")
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["player_sessions.id"],
            name=op.f("fk_push_devices_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_devices")),
        sa.UniqueConstraint("session_id", name=op.f("uq_push_devices_session_id")),
    )
    op.create_index(op.f("ix_push_devices_player_id"), "push_devices", ["player_id"], unique=False)
    op.create_table(
        "settlement_batches",
        sa.Column("draw_id", sa.Text(), nullable=False),
        sa.Column("batch_index", sa.BigInteger(), nullable=False),
        sa.Column("first_ticket_id", sa.BigInteger(), nullable=False),
        sa.Column("last_ticket_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "phase",
            sa.Enum("matching", "paying", "done", name="phase", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["draw_id"], ["settlements.draw_id"], name=op.f("fk_settlement_batches_draw_id")
        ),
        sa.PrimaryKeyConstraint("draw_id", "batch_index", name=op.f("pk_settlement_batches")),
    )
    op.create_table(
        "subscription_tickets",
        sa.Column("subscription_id", sa.BigInteger(), nullable=False),
        sa.Column("draw_number", sa.BigInteger(), nullable=False),
        sa.Column("ticket_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["subscriptions.id"],
            name=op.f("fk_subscription_tickets_subscription_id"),
        ),
        sa.PrimaryKeyConstraint(
            "subscription_id", "draw_number", name=op.f("pk_subscription_tickets")
        ),
        sa.UniqueConstraint("ticket_id", name=op.f("uq_subscription_tickets_ticket_id")),
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("serial", sa.Text(), nullable=False),
        sa.Column(
            "game",
            sa.Enum(
                "main",
                "bonus",
                "order",
                "keno",
                "target",
                name="gamecode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lines", sa.LargeBinary(), nullable=False),
        sa.Column("with_bonus", sa.Boolean(), nullable=False),
        sa.Column("first_draw_number", sa.BigInteger(), nullable=False),
        sa.Column("last_draw_number", sa.BigInteger(), nullable=False),
        sa.Column("cost_cents", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("player_id", sa.BigInteger(), nullable=True),
        sa.Column("terminal_id", sa.BigInteger(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("validation_code", sa.Text(), nullable=True),
        sa.Column("print_name", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "(player_id IS NULL) <> (terminal_id IS NULL)", name=op.f("ck_tickets_one_channel")
        ),
        sa.CheckConstraint(
            "(terminal_id IS NULL) = (validation_code IS NULL)",
            name=op.f("ck_tickets_paper_has_validation_code"),
        ),
        sa.CheckConstraint(
            "first_draw_number <= last_draw_number", name=op.f("ck_tickets_draw_range")
        ),
        sa.ForeignKeyConstraint(["player_id"], ["players.id"], name=op.f("fk_tickets_player_id")),
        sa.ForeignKeyConstraint(
            ["terminal_id"], ["terminals.id"], name=op.f("fk_tickets_terminal_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint("serial", name=op.f("uq_tickets_serial")),
    )
    op.create_index(
        op.f("ix_tickets_game_last_draw_number"),
        "tickets",
        ["game", "last_draw_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tickets_player_id_id"),
        "tickets",
        ["player_id", "id"],
        unique=False,
        postgresql_where=sa.text("player_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_tickets_terminal_id_idempotency_key"),
        "tickets",
        ["terminal_id", "idempotency_key"],
        unique=True,
        postgresql_where=sa.text("terminal_id IS NOT NULL"),
    )
    op.create_table(
        "transactions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("player_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "topup",
                "purchase",
                "prize",
                "withdraw",
                "refund",
                name="transactiontype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "done", "failed", name="transactionstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("ref", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "amount_cents <> 0 AND (amount_cents < 0) = (type IN ('purchase', 'withdraw'))",
            name=op.f("ck_transactions_amount_sign"),
        ),
        sa.ForeignKeyConstraint(
            ["player_id"], ["wallets.player_id"], name=op.f("fk_transactions_player_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
    )
    op.create_index(
        op.f("ix_transactions_player_id_at"),
        "transactions",
        ["player_id", "at"],
        unique=False,
        postgresql_where=sa.text("type = 'purchase'"),
    )
    op.create_index(
        op.f("ix_transactions_player_id_id"), "transactions", ["player_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_transactions_player_id_idempotency_key"),
        "transactions",
        ["player_id", "idempotency_key"],
        unique=True,
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.create_table(
        "claims",
        sa.Column("terminal_id", sa.BigInteger(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("ticket_id", sa.BigInteger(), nullable=False),
        sa.Column("draw_ids", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("paid_cents", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("paid_cents > 0", name=op.f("ck_claims_paid_positive")),
        sa.ForeignKeyConstraint(
            ["terminal_id"], ["terminals.id"], name=op.f("fk_claims_terminal_id")
        ),
        sa.ForeignKeyConstraint(["ticket_id"], ["tickets.id"], name=op.f("fk_claims_ticket_id")),
        sa.PrimaryKeyConstraint("terminal_id", "idempotency_key", name=op.f("pk_claims")),
    )
    op.create_index(op.f("ix_claims_ticket_id"), "claims", ["ticket_id"], unique=False)
    op.create_table(
        "pending_top_ups",
        sa.Column("transaction_id", sa.BigInteger(), nullable=False),
        sa.Column("reconcile_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("gateway_failed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_pending_top_ups_transaction_id")
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_pending_top_ups")),
    )
    op.create_table(
        "prizes",
        sa.Column("ticket_id", sa.BigInteger(), nullable=False),
        sa.Column("draw_id", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("in_person", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_prizes_amount_positive")),
        sa.ForeignKeyConstraint(["ticket_id"], ["tickets.id"], name=op.f("fk_prizes_ticket_id")),
        sa.PrimaryKeyConstraint("ticket_id", "draw_id", name=op.f("pk_prizes")),
    )
    op.create_index(
        op.f("ix_prizes_expires_at"),
        "prizes",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("in_person AND paid_at IS NULL"),
    )
    op.create_table(
        "withdrawals",
        sa.Column("transaction_id", sa.BigInteger(), nullable=False),
        sa.Column("bank_account_id", sa.BigInteger(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["bank_account_id"], ["bank_accounts.id"], name=op.f("fk_withdrawals_bank_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_withdrawals_transaction_id")
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_withdrawals")),
    )
    op.create_index(
        op.f("ix_withdrawals_bank_account_id"), "withdrawals", ["bank_account_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_withdrawals_bank_account_id"), table_name="withdrawals")
    op.drop_table("withdrawals")
    op.drop_index(
        op.f("ix_prizes_expires_at"),
        table_name="prizes",
        postgresql_where=sa.text("in_person AND paid_at IS NULL"),
    )
    op.drop_table("prizes")
    op.drop_table("pending_top_ups")
    op.drop_index(op.f("ix_claims_ticket_id"), table_name="claims")
    op.drop_table("claims")
    op.drop_index(
        op.f("ix_transactions_player_id_idempotency_key"),
        table_name="transactions",
        postgresql_where=sa.text("idempotency_key IS NOT NULL"),
    )
    op.drop_index(op.f("ix_transactions_player_id_id"), table_name="transactions")
    op.drop_index(
        op.f("ix_transactions_player_id_at"),
        table_name="transactions",
        postgresql_where=sa.text("type = 'purchase'"),
    )
    op.drop_table("transactions")
    op.drop_index(
        op.f("ix_tickets_terminal_id_idempotency_key"),
        table_name="tickets",
        postgresql_where=sa.text("terminal_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_tickets_player_id_id"),
        table_name="tickets",
        postgresql_where=sa.text("player_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_tickets_game_last_draw_number"), table_name="tickets")
    op.drop_table("tickets")
    op.drop_table("subscription_tickets")
    op.drop_table("settlement_batches")
    op.drop_index(op.f("ix_push_devices_player_id"), table_name="push_devices")
    op.drop_table("push_devices")
    op.drop_table("wallets")
    op.drop_table("terminals")
    op.drop_index(op.f("ix_subscriptions_player_id_id"), table_name="subscriptions")
    op.drop_index(
        op.f("ix_subscriptions_game_next_draw_number_attempt_at"),
        table_name="subscriptions",
        postgresql_where=sa.text("next_draw_number IS NOT NULL"),
    )
    op.drop_table("subscriptions")
    op.drop_table("settlements")
    op.drop_table("result_entries")
    op.drop_table("result_announcements")
    op.drop_index(op.f("ix_player_sessions_player_id"), table_name="player_sessions")
    op.drop_table("player_sessions")
    op.drop_table("password_resets")
    op.drop_index(
        "ix_notifications_push_pending",
        table_name="notifications",
        postgresql_where=sa.text("push_pending"),
    )
    op.drop_index(op.f("ix_notifications_player_id_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(
        op.f("ix_notification_preferences_lead_hours_reminded_draw_number"),
        table_name="notification_preferences",
        postgresql_where=sa.text("jackpot_reminder"),
    )
    op.drop_table("notification_preferences")
    op.drop_index(op.f("ix_instant_plays_player_id_id"), table_name="instant_plays")
    op.drop_index(
        op.f("ix_instant_plays_player_id"),
        table_name="instant_plays",
        postgresql_where=sa.text("revealed_at IS NULL"),
    )
    op.drop_index(
        op.f("ix_instant_plays_claim_by"),
        table_name="instant_plays",
        postgresql_where=sa.text("claim_by IS NOT NULL"),
    )
    op.drop_table("instant_plays")
    op.drop_index(op.f("ix_favourites_player_id"), table_name="favourites")
    op.drop_table("favourites")
    op.drop_index(
        op.f("ix_bank_accounts_player_id_account_number"),
        table_name="bank_accounts",
        postgresql_where=sa.text("removed_at IS NULL"),
    )
    op.drop_table("bank_accounts")
    op.drop_index(op.f("ix_winning_lines_draw_id_batch_index"), table_name="winning_lines")
    op.drop_table("winning_lines")
    op.drop_table("stores")
    op.drop_table("sales_suspensions")
    op.drop_table("push_backoffs")
    op.drop_index(
        op.f("ix_players_identity_submitted_at"),
        table_name="players",
        postgresql_where=sa.text("identity_document_name IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_players_email"),
        table_name="players",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_index(op.f("ix_players_dob"), table_name="players")
    op.drop_index(
        "ix_players_closed_email",
        table_name="players",
        postgresql_where=sa.text("closed_at IS NOT NULL"),
    )
    op.drop_table("players")
    op.drop_table("idempotency_keys")
    op.drop_index(op.f("ix_draws_game_status_number"), table_name="draws")
    op.drop_table("draws")
    op.drop_table("audit_entries")
