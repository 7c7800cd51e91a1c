"""Create the marketplace and watchlist tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "marketplace_links",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("marketplace_user_id", sa.String, nullable=False, index=True),
        sa.Column("username", sa.String, nullable=False),
        sa.Column("site_id", sa.Integer, nullable=False),
        sa.Column("refresh_token_encrypted", sa.String, nullable=False),
        sa.Column("refresh_token_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("access_token_encrypted", sa.String, nullable=False),
        sa.Column("access_token_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("last_sync_at", sa.DateTime(timezone=True)),
        sa.Column("last_sync_error", sa.String),
        sa.Column("last_sync_requested_at", sa.DateTime(timezone=True)),
        sa.Column("last_sync_failed_at", sa.DateTime(timezone=True)),
        sa.Column("sync_failure_count", sa.Integer, nullable=False),
        sa.Column("page_count", sa.Integer, nullable=False),
        sa.Column("sync_lease_id", sa.Uuid),
        sa.Column("sync_lease_expires_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "authorization_states",
        sa.Column("state", sa.String, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "token_revocations",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("refresh_token_encrypted", sa.String, nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "call_quotas",
        sa.Column("resets_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("call_count", sa.Integer, nullable=False),
        sa.Column("paused_until", sa.DateTime(timezone=True)),
        sa.Column("reserved_call_count", sa.Integer, nullable=False),
        sa.Column("routine_interval", sa.Interval),
        sa.Column("refresh_interval", sa.Interval),
    )
    op.create_table(
        "watch_items",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("listing_id", sa.String, nullable=False),
        sa.Column("variation", sa.String, nullable=False),
        sa.Column("title", sa.String, nullable=False),
        sa.Column("image_url", sa.String),
        sa.Column("large_image_url", sa.String),
        sa.Column("listing_url", sa.String, nullable=False),
        sa.Column("current_price", sa.Numeric(14, 2), nullable=False),
        sa.Column("currency", sa.String(3), nullable=False),
        sa.Column("shipping_cost", sa.Numeric(14, 2)),
        sa.Column("bid_count", sa.Integer, nullable=False),
        sa.Column("bid_status", sa.String(32)),
        sa.Column("listing_type", sa.String(32), nullable=False),
        sa.Column("end_time", sa.DateTime(timezone=True)),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), index=True),
        sa.Column("price_last_seen_at", sa.DateTime(timezone=True)),
        sa.Column("alerts_enabled", sa.Boolean, nullable=False),
        sa.Column("pinned", sa.Boolean, nullable=False),
        sa.Column("offsets_minutes", sa.ARRAY(sa.Integer)),
        sa.Column("target_price", sa.Numeric(14, 2)),
        sa.Column("target_currency", sa.String(3)),
        sa.Column("target_notified_at", sa.DateTime(timezone=True)),
        sa.Column("field_edit_times", postgresql.JSONB, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.UniqueConstraint("user_id", "listing_id", "variation"),
        sa.CheckConstraint(
            "target_price > 0 AND target_price < 1000000", name="target_price_range"
        ),
    )
    op.create_index("ix_watch_items_state_end_time", "watch_items", ["state", "end_time"])


def downgrade() -> None:
    op.drop_table("watch_items")
    op.drop_table("call_quotas")
    op.drop_table("token_revocations")
    op.drop_table("authorization_states")
    op.drop_table("marketplace_links")
