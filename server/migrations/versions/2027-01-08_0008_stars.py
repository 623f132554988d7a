"""Create the tables for stars."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "check_ins",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_check_ins_place_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_check_ins_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "place_id", "local_date", name=op.f("pk_check_ins")),
        sa.UniqueConstraint("user_id", "request_id", name=op.f("uq_check_ins_user_id_request_id")),
    )
    op.create_index(
        op.f("ix_check_ins_user_id_occurred_at"),
        "check_ins",
        ["user_id", "occurred_at"],
        unique=False,
    )
    op.create_table(
        "companions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("stage", sa.Integer(), nullable=False),
        sa.Column("celebrated_stage", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_companions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_companions")),
    )
    op.create_table(
        "passport_stamps",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column("first_visit_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_passport_stamps_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "city_id", name=op.f("pk_passport_stamps")),
    )
    op.create_table(
        "price_reports",
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("price_level", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "price_level BETWEEN 1 AND 4", name=op.f("ck_price_reports_price_level_range")
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_price_reports_place_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_price_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("place_id", "user_id", name=op.f("pk_price_reports")),
    )
    op.create_index(op.f("ix_price_reports_user_id"), "price_reports", ["user_id"], unique=False)
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("image_path", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="receiptstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "duplicate",
                "blank",
                "unreadable",
                "wrong_place",
                "not_a_receipt",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "review_reason",
            sa.Enum(
                "name_not_found",
                "total_not_found",
                "same_sale",
                "read_failed",
                name="reviewreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("next_read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("read_attempt_count", sa.Integer(), nullable=False),
        sa.Column("image_hash", sa.Text(), nullable=True),
        sa.Column("hash_bands", postgresql.ARRAY(sa.Integer()), nullable=True),
        sa.Column("total_digits", sa.Text(), nullable=True),
        sa.Column("printed_time", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_receipts_place_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
    )
    op.create_index(
        op.f("ix_receipts_hash_bands"),
        "receipts",
        ["hash_bands"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        op.f("ix_receipts_next_read_at"),
        "receipts",
        ["next_read_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_receipts_place_id_total_digits"),
        "receipts",
        ["place_id", "total_digits"],
        unique=False,
    )
    op.create_index(
        op.f("ix_receipts_total_digits_printed_time"),
        "receipts",
        ["total_digits", "printed_time"],
        unique=False,
    )
    op.create_index(
        op.f("ix_receipts_user_id_created_at"), "receipts", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "star_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "visit", "receipt", "referral", name="stareventkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("ref_id", sa.Text(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=True),
        sa.Column("referred_user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("points > 0", name=op.f("ck_star_events_points_positive")),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_star_events_place_id")),
        sa.ForeignKeyConstraint(
            ["referred_user_id"],
            ["users.id"],
            name=op.f("fk_star_events_referred_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_star_events_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_star_events")),
        sa.UniqueConstraint("referred_user_id", name=op.f("uq_star_events_referred_user_id")),
        sa.UniqueConstraint(
            "user_id", "kind", "ref_id", name=op.f("uq_star_events_user_id_kind_ref_id")
        ),
    )
    op.create_index(
        op.f("ix_star_events_user_id_created_at"),
        "star_events",
        ["user_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("kind = 'referral'"),
    )
    op.create_index(
        op.f("ix_star_events_user_id_id"), "star_events", ["user_id", "id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("star_events")
    op.drop_table("receipts")
    op.drop_table("price_reports")
    op.drop_table("passport_stamps")
    op.drop_table("companions")
    op.drop_table("check_ins")
