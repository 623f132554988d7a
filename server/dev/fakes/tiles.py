"""Stands in for a tile server with a schematic base map."""

from typing import Annotated

from fastapi import APIRouter, Path, Response

from dev.sample_map.features import draw_district_labels, draw_shapes
from dev.sample_map.overview import draw_city_labels, draw_oceans
from dev.sample_map.streets import draw_green_blocks, draw_streets
from dev.sample_map.tile import LAND_COLOR, TILE_SIZE, Tile

TILE_PATH = "/dev/tiles/{z}/{x}/{y}.svg"
TILE_ATTRIBUTION = "Sample map, not real streets"

MAX_ZOOM = 20
MIN_STREET_ZOOM = 11
OVERVIEW_LAYERS = (draw_oceans, draw_shapes, draw_city_labels)
STREET_LAYERS = (draw_green_blocks, draw_streets, draw_shapes, draw_district_labels)
LABEL_STYLE = (
    "font: 500 11px Roboto, system-ui, sans-serif; letter-spacing: 1.5px; text-anchor: middle;"
    f"fill: #5C7080; stroke: {LAND_COLOR}; stroke-width: 3px; paint-order: stroke"
)

TileIndex = Annotated[int, Path(ge=0, lt=2**MAX_ZOOM)]

router = APIRouter()


@router.get(TILE_PATH)
def get_tile(z: Annotated[int, Path(ge=0, le=MAX_ZOOM)], x: TileIndex, y: TileIndex) -> Response:
    return Response(
        draw_tile(Tile(zoom=z, column=x, row=y)),
        media_type="image/svg+xml",
        headers={"Cache-Control": "max-age=86400"},
    )


def draw_tile(tile: Tile) -> str:
    layers = STREET_LAYERS if tile.zoom >= MIN_STREET_ZOOM else OVERVIEW_LAYERS
    elements = "".join(element for draw_layer in layers for element in draw_layer(tile))
    return (
        f'<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 {TILE_SIZE} {TILE_SIZE}"'
        ' fill="none" stroke-linecap="round" stroke-linejoin="round">'
        f"<style>text {{ {LABEL_STYLE} }}</style>"
        f'<rect width="100%" height="100%" fill="{LAND_COLOR}"/>{elements}</svg>'
    )
