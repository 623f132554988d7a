"""Give the transfers in stored trip drafts `span` and `is_overnight`, without which none loads."""

from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    _rename_transfer_key("destination_span", "span")


def downgrade() -> None:
    _rename_transfer_key("span", "destination_span")


def _rename_transfer_key(old_key: str, new_key: str) -> None:
    new_transfer = f"""
        jsonb_build_object('{new_key}', day -> 'transfer' -> '{old_key}', 'is_overnight', false)
        || ((day -> 'transfer') - '{old_key}')
    """
    for column in ("itinerary", "base_itinerary"):
        op.execute(f"""
            UPDATE trip_drafts SET {column}['days'] = (
                SELECT jsonb_agg(
                    CASE WHEN day -> 'transfer' ? '{old_key}'
                        THEN day || jsonb_build_object('transfer', {new_transfer})
                        ELSE day
                    END ORDER BY day_number
                )
                FROM jsonb_array_elements({column} -> 'days') WITH ORDINALITY days (day, day_number)
            )
            WHERE {column} @? '$.days[*].transfer.{old_key}'
        """)
