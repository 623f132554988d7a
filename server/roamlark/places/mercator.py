"""Web Mercator cells of the size of one map pin."""

import math

MAX_MERCATOR_LATITUDE = 85.05
# A 256 px tile holds 4 × 4 cells of 64 px.
CELL_BITS_PER_TILE = 2


def compute_pin_cell(lat: float, lng: float, zoom: int) -> tuple[int, int]:
    """Return the column and row of the 64 px cell that contains the position at `zoom`."""
    cell_count = 1 << (zoom + CELL_BITS_PER_TILE)
    clamped_lat = max(-MAX_MERCATOR_LATITUDE, min(lat, MAX_MERCATOR_LATITUDE))
    y = 0.5 - math.asinh(math.tan(math.radians(clamped_lat))) / math.tau
    return int((lng + 180) / 360 * cell_count) % cell_count, int(y * cell_count)
