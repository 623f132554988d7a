"""Create the tables for orders."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "esim_destinations",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("country_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_popular", sa.Boolean(), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_esim_destinations")),
    )
    op.create_table(
        "esim_orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("package_id", sa.Text(), nullable=False),
        sa.Column("destination_id", sa.Text(), nullable=False),
        sa.Column("destination_name", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("data_gb", sa.Double(), nullable=False),
        sa.Column("days", sa.Integer(), nullable=False),
        sa.Column("price_minor", sa.Integer(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "paid",
                "installed",
                "active",
                "expired",
                "failed",
                "refunded",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "payment_declined",
                "payment_cancelled",
                "provisioning_failed",
                name="orderfailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "step",
            sa.Enum(
                "charge", "provision", "refund", name="orderstep", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("step_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_cancel_requested", sa.Boolean(), nullable=False),
        sa.Column("charge_key", sa.Uuid(), nullable=False),
        sa.Column("provision_key", sa.Uuid(), nullable=False),
        sa.Column("refund_key", sa.Uuid(), nullable=False),
        sa.Column("encrypted_payment_token", sa.Text(), nullable=True),
        sa.Column("action_url", sa.Text(), nullable=True),
        sa.Column("iccid", sa.Text(), nullable=True),
        sa.Column("encrypted_activation_code", sa.Text(), nullable=True),
        sa.Column("confirmation_code", sa.Text(), nullable=True),
        sa.Column("used_mb", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "step IS NULL OR due_at IS NOT NULL", name=op.f("ck_esim_orders_step_is_scheduled")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_esim_orders_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_esim_orders")),
    )
    op.create_index(op.f("ix_esim_orders_due_at"), "esim_orders", ["due_at"], unique=False)
    op.create_index(op.f("ix_esim_orders_user_id"), "esim_orders", ["user_id"], unique=False)
    op.create_table(
        "esim_packages",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("destination_id", sa.Text(), nullable=False),
        sa.Column("data_gb", sa.Double(), nullable=False),
        sa.Column("days", sa.Integer(), nullable=False),
        sa.Column("prices", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["destination_id"],
            ["esim_destinations.id"],
            name=op.f("fk_esim_packages_destination_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_esim_packages")),
    )
    op.create_index(
        op.f("ix_esim_packages_destination_id"), "esim_packages", ["destination_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("esim_packages")
    op.drop_table("esim_orders")
    op.drop_table("esim_destinations")
