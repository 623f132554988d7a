"""Create the tables for games."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "game_rooms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.String(length=6), nullable=True),
        sa.Column(
            "game",
            sa.Enum("dominoes", "tiles", name="game", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "waiting", "playing", "finished", name="roomstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("state", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("latest_event_index", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("turn_index", sa.Integer(), nullable=False),
        sa.Column("turn_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_game_rooms")),
        sa.UniqueConstraint("code", name=op.f("uq_game_rooms_code")),
    )
    op.create_index(
        op.f("ix_game_rooms_next_deadline_at"), "game_rooms", ["next_deadline_at"], unique=False
    )
    op.create_table(
        "game_action_logs",
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("action_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("seat_index", sa.Integer(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["room_id"],
            ["game_rooms.id"],
            name=op.f("fk_game_action_logs_room_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("room_id", "action_id", name=op.f("pk_game_action_logs")),
    )
    op.create_table(
        "game_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "game",
            sa.Enum("dominoes", "tiles", name="game", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("played_count", sa.Integer(), nullable=False),
        sa.Column("won_count", sa.Integer(), nullable=False),
        sa.Column("current_streak", sa.Integer(), nullable=False),
        sa.Column("best_streak", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_game_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "game", name=op.f("pk_game_records")),
    )
    op.create_table(
        "game_seats",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "bot_level",
            sa.Enum("easy", "medium", "hard", name="botlevel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "replacement_reason",
            sa.Enum("away", "idle", name="replacementreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("is_host", sa.Boolean(), nullable=False),
        sa.Column("is_ready", sa.Boolean(), nullable=False),
        sa.Column("is_connected", sa.Boolean(), nullable=False),
        sa.Column("connection_id", sa.Uuid(), nullable=True),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("consecutive_timeout_count", sa.Integer(), nullable=False),
        sa.Column("win_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["room_id"], ["game_rooms.id"], name=op.f("fk_game_seats_room_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_game_seats_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_game_seats")),
        sa.UniqueConstraint("room_id", "user_id", name=op.f("uq_game_seats_room_id_user_id")),
    )
    op.create_index(op.f("ix_game_seats_user_id"), "game_seats", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_table("game_seats")
    op.drop_table("game_records")
    op.drop_table("game_action_logs")
    op.drop_table("game_rooms")
