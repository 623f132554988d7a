from roamlark.core.geometry import Coordinates
from roamlark.places.travel import TravelMode, estimate_travel

ROSSIO = Coordinates(38.7139, -9.1394)
CATHEDRAL = Coordinates(38.7099, -9.1326)
AIRPORT = Coordinates(38.7742, -9.1342)


def test_short_distance_is_walked():
    assert estimate_travel(ROSSIO, CATHEDRAL).mode == TravelMode.WALK


def test_long_distance_is_driven():
    estimate = estimate_travel(ROSSIO, AIRPORT)

    assert (estimate.mode, estimate.duration_minutes) == (TravelMode.DRIVE, 23)


def test_mode_can_be_forced():
    assert estimate_travel(ROSSIO, CATHEDRAL, TravelMode.DRIVE).mode == TravelMode.DRIVE
