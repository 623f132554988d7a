from xml.etree import ElementTree

import pytest

from dev.fakes.tiles import draw_tile
from dev.sample_map.tile import TILE_SIZE, WATER_COLOR, Tile
from roamlark.core.geometry import Coordinates

BAIXA = Coordinates(38.7116, -9.1376)
MADRID = Coordinates(40.4168, -3.7038)


def find_tile(position, zoom):
    x, y = Tile(zoom, 0, 0).project_position(position)
    return Tile(zoom, int(x // TILE_SIZE), int(y // TILE_SIZE))


@pytest.mark.parametrize("zoom", [3, 10, 11, 16, 19])
def test_tile_is_well_formed_svg(zoom):
    assert ElementTree.fromstring(draw_tile(find_tile(BAIXA, zoom))).tag.endswith("svg")


def test_street_tile_names_its_district():
    assert ">BAIXA<" in draw_tile(find_tile(BAIXA, 15))


def test_overview_tile_names_its_city():
    assert ">LISBON<" in draw_tile(find_tile(BAIXA, 7))


def test_tile_omits_distant_shapes():
    assert WATER_COLOR not in draw_tile(find_tile(MADRID, 15))
