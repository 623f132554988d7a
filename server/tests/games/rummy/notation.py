"""Short tile names for tests: "r7" is the red 7, "r7'" its second copy and "J" a joker."""

from roamlark.games.options import GameOptions
from roamlark.games.rummy.state import RummyState

COLORS_BY_LETTER = {"r": "red", "b": "blue", "g": "green", "k": "black"}


def parse_tile(name):
    copy_number = 2 if name.endswith("'") else 1
    letter, value = name[0], name[1:].rstrip("'")
    face = "joker" if letter == "J" else f"{COLORS_BY_LETTER[letter]}-{value}"
    return f"{face}-{copy_number}"


def parse_tiles(text):
    return [parse_tile(name) for name in text.split()]


def parse_sets(text):
    return [parse_tiles(part) for part in text.split("|") if part]


def build_state(*racks, table="", pool="k7'", mode="quick"):
    return RummyState(
        options=GameOptions(mode=mode),
        hands=[parse_tiles(rack) for rack in racks],
        stock=parse_tiles(pool),
        table=parse_sets(table),
        current_seat=0,
    )
