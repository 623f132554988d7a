import pytest

from roamlark.games.rummy.sets import read_set
from tests.games.rummy.notation import parse_tiles


@pytest.mark.parametrize(
    ("tiles", "expected_order", "expected_total"),
    [
        ("r5 r3 r4", "r3 r4 r5", 12),
        ("k7 r7 g7 b7", "r7 b7 g7 k7", 28),
        ("J r3 r5", "r3 J r5", 12),
        ("J r3 r4", "r3 r4 J", 12),
        ("r12 r13 J", "J r12 r13", 36),
        ("r5 J J'", "r5 J J'", 18),
        ("r13 J J'", "r13 J J'", 39),
        ("r12 J J'", "J r12 J'", 36),
    ],
)
def test_valid_set_takes_its_highest_reading(tiles, expected_order, expected_total):
    reading = read_set(parse_tiles(tiles), max_value=13)

    assert (reading.tiles, reading.total) == (parse_tiles(expected_order), expected_total)


@pytest.mark.parametrize(
    ("tiles", "expected_error"),
    [
        ("r1 r2", "too_short"),
        ("r6 r7 r1", "not_consecutive"),
        ("r1 J r4", "not_consecutive"),
        ("r1 r2 r2' r3", "repeated_value"),
        ("r7 r7' b7", "repeated_color"),
        ("r1 b2 r3", "mixed"),
        ("r7 b7 g7 k7 J", "too_long"),
        ("r1 r2 r3 r4 r5 r6 r7 J", "too_long"),
    ],
)
def test_invalid_set_has_a_reason(tiles, expected_error):
    assert read_set(parse_tiles(tiles), max_value=7).error == expected_error
