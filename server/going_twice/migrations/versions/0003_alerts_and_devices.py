"""Create the tables of alerts, devices and live activities."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "alert_prefs",
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("enabled", sa.Boolean, nullable=False),
        sa.Column("new_item_alerts_enabled", sa.Boolean, nullable=False),
        sa.Column("offsets_minutes", sa.ARRAY(sa.Integer), nullable=False),
        sa.Column("quiet_start", sa.Time),
        sa.Column("quiet_end", sa.Time),
        sa.Column("max_live_activities", sa.Integer, nullable=False),
        sa.Column("alert_grouping_enabled", sa.Boolean, nullable=False),
        sa.Column("final_alert_limit_enabled", sa.Boolean, nullable=False),
        sa.Column("field_edit_times", JSONB, nullable=False),
        sa.CheckConstraint(
            "(quiet_start IS NULL) = (quiet_end IS NULL) AND quiet_start <> quiet_end",
            name="quiet_hours_window",
        ),
        sa.CheckConstraint("max_live_activities BETWEEN 1 AND 3", name="max_live_activities_range"),
    )
    op.create_table(
        "scheduled_alerts",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False
        ),
        sa.Column(
            "watch_item_id",
            sa.Uuid,
            sa.ForeignKey("watch_items.id", ondelete="CASCADE"),
            index=True,
        ),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("offset_minutes", sa.Integer),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("nominal_fire_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fire_at", sa.DateTime(timezone=True), nullable=False, index=True),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_silent", sa.Boolean, nullable=False),
        sa.Column("thread_id", sa.String),
        sa.Column("group_remaining_count", sa.Integer),
        sa.Column("group_end_time", sa.DateTime(timezone=True)),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True)),
        sa.Column("attempt_count", sa.Integer, nullable=False, server_default="0"),
        sa.Column("delivered_session_ids", sa.ARRAY(sa.Uuid), nullable=False, server_default="{}"),
        sa.Column("sent_at", sa.DateTime(timezone=True)),
        sa.Column("title", sa.String),
        sa.Column("body", sa.String),
    )
    op.create_index(
        "ix_scheduled_alerts_user_id_status_fire_at",
        "scheduled_alerts",
        ["user_id", "status", "fire_at"],
    )
    op.create_index(
        "ix_scheduled_alerts_next_attempt_at",
        "scheduled_alerts",
        ["next_attempt_at"],
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "devices",
        sa.Column(
            "session_id",
            sa.Uuid,
            sa.ForeignKey("user_sessions.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("push_token", sa.String, unique=True),
        sa.Column("push_environment", sa.String(32), nullable=False),
        sa.Column("live_activity_start_token", sa.String, unique=True),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_activity_check_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "live_activities",
        sa.Column(
            "session_id",
            sa.Uuid,
            sa.ForeignKey("devices.session_id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("watch_item_id", sa.Uuid, primary_key=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("push_token", sa.String, index=True),
        sa.Column("is_start_pushed", sa.Boolean, nullable=False),
        sa.Column("pushed_content", JSONB, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("live_activities")
    op.drop_table("devices")
    op.drop_table("scheduled_alerts")
    op.drop_table("alert_prefs")
