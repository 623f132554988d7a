"""Create the tables for rides."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "ride_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "requested",
                "confirmed",
                "cancelled",
                name="ridestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("pickup", sa.Text(), nullable=False),
        sa.Column("pickup_address", sa.Text(), nullable=True),
        sa.Column("pickup_lat", sa.Double(), nullable=True),
        sa.Column("pickup_lng", sa.Double(), nullable=True),
        sa.Column("dropoff", sa.Text(), nullable=False),
        sa.Column("dropoff_address", sa.Text(), nullable=True),
        sa.Column("dropoff_lat", sa.Double(), nullable=True),
        sa.Column("dropoff_lng", sa.Double(), nullable=True),
        sa.Column("pickup_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("passenger_count", sa.Integer(), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column("hotel_id", sa.Text(), nullable=True),
        sa.Column("booking_reference", sa.Uuid(), nullable=True),
        sa.Column("provider_name", sa.Text(), nullable=True),
        sa.Column("driver_phone", sa.Text(), nullable=True),
        sa.Column("external_ref", sa.Text(), nullable=True),
        sa.Column("provider_note", sa.Text(), nullable=True),
        sa.Column("is_declined", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["hotel_id"], ["places.id"], name=op.f("fk_ride_requests_hotel_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ride_requests_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride_requests")),
        sa.UniqueConstraint("booking_reference", name=op.f("uq_ride_requests_booking_reference")),
    )
    op.create_index(
        op.f("ix_ride_requests_user_id_pickup_at"),
        "ride_requests",
        ["user_id", "pickup_at"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("ride_requests")
