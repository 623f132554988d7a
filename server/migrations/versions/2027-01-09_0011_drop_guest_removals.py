"""Drop `guest_removals`: removing a guest replaces the Plan's link instead."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.drop_table("guest_removals")


def downgrade() -> None:
    op.create_table(
        "guest_removals",
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["plans.id"], name=op.f("fk_guest_removals_plan_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_guest_removals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("plan_id", "user_id", name=op.f("pk_guest_removals")),
    )
    op.create_index(op.f("ix_guest_removals_user_id"), "guest_removals", ["user_id"], unique=False)
