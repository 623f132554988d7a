"""Index the places that have both a price and night hours."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_index(
        "ix_places_priced_night_position",
        "places",
        ["category", "lat", "lng"],
        postgresql_where=sa.text(
            "(is_free OR price_level IS NOT NULL OR reported_price_level IS NOT NULL) "
            "AND open_minutes && '{[120,360),[1560,1800),[3000,3240),[4440,4680),"
            "[5880,6120),[7320,7560),[8760,9000)}'"
        ),
    )


def downgrade() -> None:
    op.drop_index("ix_places_priced_night_position", table_name="places")
