"""Create the tables for subscriptions and event counts."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "daily_event_counts",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column(
            "name",
            sa.Enum(
                "today_viewed",
                "map_viewed",
                "chat_viewed",
                "plans_viewed",
                "games_viewed",
                "place_viewed",
                "stars_viewed",
                "esims_viewed",
                "paywall_viewed",
                name="eventname",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("day", "name", name=op.f("pk_daily_event_counts")),
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "tier",
            sa.Enum("free", "plus", "platinum", name="tier", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("proof", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_subscriptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_expires_at"), "subscriptions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_subscriptions_user_id"), "subscriptions", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("subscriptions")
    op.drop_table("daily_event_counts")
