"""Create the tables for places."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

# The haversine formula. The planner inlines the function into each query.
CREATE_DISTANCE_FUNCTION = """
    CREATE FUNCTION compute_distance_meters(lat1 float8, lng1 float8, lat2 float8, lng2 float8)
    RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN 2 * 6371008.8 * asin(least(1, sqrt(
        sin(radians(lat2 - lat1) / 2) ^ 2
        + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2
    )))
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(CREATE_DISTANCE_FUNCTION)
    op.create_table(
        "city_coverage",
        sa.Column("city_id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("place_count", sa.Integer(), nullable=False),
        sa.Column("sources", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("city_id", name=op.f("pk_city_coverage")),
    )
    op.create_index(
        op.f("ix_city_coverage_place_count"), "city_coverage", ["place_count"], unique=False
    )
    op.create_table(
        "districts",
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_meters", sa.Integer(), nullable=False),
        sa.Column("place_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("city_id", "name", name=op.f("pk_districts")),
    )
    op.create_index(
        op.f("ix_districts_normalized_name"), "districts", ["normalized_name"], unique=False
    )
    op.create_table(
        "places",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "source",
            sa.Enum(
                "operator",
                "osm",
                "overture",
                "sample",
                name="placesource",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "merged_sources", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column(
            "state",
            sa.Enum("visible", "closed", "hidden", name="placestate", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("local_name", sa.Text(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "restaurant",
                "cafe",
                "bar",
                "nightlife",
                "museum",
                "landmark",
                "viewpoint",
                "park",
                "beach",
                "worship",
                "theatre",
                "cinema",
                "shopping",
                "market",
                "sports",
                "theme_park",
                "spa",
                "tour",
                "driver",
                "hotel",
                "station",
                "pharmacy",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("tags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=True),
        sa.Column("district", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("opening_hours", sa.Text(), nullable=True),
        sa.Column("price_level", sa.SmallInteger(), nullable=True),
        sa.Column("reported_price_level", sa.SmallInteger(), nullable=True),
        sa.Column("is_free", sa.Boolean(), nullable=False),
        sa.Column("admission", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("photos", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("visit_minutes", sa.SmallInteger(), nullable=False),
        sa.Column("is_indoor", sa.Boolean(), nullable=True),
        sa.Column("quality_score", sa.Double(), nullable=False),
        sa.Column("search_name", sa.Text(), nullable=False),
        sa.Column("cached_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("grid_cell_ids", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column(
            "coarse_cell_id",
            sa.Integer(),
            sa.Computed("grid_cell_ids[1]", persisted=True),
            nullable=False,
        ),
        sa.Column("open_minutes", postgresql.INT4MULTIRANGE(), nullable=True),
        sa.Column("min_zoom", sa.SmallInteger(), nullable=False),
        sa.Column("category_min_zoom", sa.SmallInteger(), nullable=False),
        sa.Column("content_hash", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(
        "ix_places_category_min_zoom",
        "places",
        ["category_min_zoom", "category", "lat", "lng"],
        unique=False,
    )
    op.create_index(
        "ix_places_category_position", "places", ["category", "lat", "lng"], unique=False
    )
    op.create_index(
        "ix_places_cell_score",
        "places",
        ["coarse_cell_id", "category", "quality_score", "lat", "lng"],
        unique=False,
    )
    op.create_index(
        "ix_places_cell_tags_name",
        "places",
        ["grid_cell_ids", "tags", "search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_places_city_score", "places", ["city_id", "category", "quality_score"], unique=False
    )
    op.create_index("ix_places_min_zoom", "places", ["min_zoom", "lat", "lng"], unique=False)
    op.create_index(
        "ix_places_night_position",
        "places",
        ["category", "lat", "lng"],
        unique=False,
        postgresql_where=sa.text(
            "open_minutes && '{[120,360),[1560,1800),[3000,3240),[4440,4680),"
            "[5880,6120),[7320,7560),[8760,9000)}'"
        ),
    )
    op.create_index(
        "ix_places_priced_position",
        "places",
        ["category", "lat", "lng"],
        unique=False,
        postgresql_where=sa.text(
            "is_free OR price_level IS NOT NULL OR reported_price_level IS NOT NULL"
        ),
    )
    op.create_index(
        "ix_places_top_score_name",
        "places",
        ["grid_cell_ids", "search_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_name": "gin_trgm_ops"},
        postgresql_where=sa.text("quality_score >= 0.75"),
    )
    op.create_table(
        "place_merged_records",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("content_hash", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_place_merged_records_place_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place_merged_records")),
    )
    op.create_index(
        op.f("ix_place_merged_records_place_id"), "place_merged_records", ["place_id"], unique=False
    )
    # Starting parallel workers takes longer than any search of this table.
    op.execute("ALTER TABLE places SET (parallel_workers = 0)")


def downgrade() -> None:
    op.drop_table("place_merged_records")
    op.drop_table("places")
    op.drop_table("districts")
    op.drop_table("city_coverage")
    op.execute("DROP FUNCTION compute_distance_meters")
