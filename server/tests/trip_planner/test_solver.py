from roamlark.trip_planner.itinerary import Role
from roamlark.trip_planner.minutes import Span
from roamlark.trip_planner.scheduling.orienteering import OrienteeringProblem, TourLimits, Visit
from roamlark.trip_planner.scheduling.solver import solve_orienteering
from roamlark.trip_planner.scheduling.timing import assign_spans
from roamlark.trip_planner.scheduling.windows import Window

TRAVEL_TIMES = [[0 if row == column else 10 for column in range(4)] for row in range(4)]


def solve_visits(visits, *, tours=None, capacities=()):
    problem = OrienteeringProblem(visits, TRAVEL_TIMES, tours or [TourLimits(0, 100, capacities)])
    return solve_orienteering(problem, max_seconds=60, max_stalled_iteration_count=200)


def test_two_short_visits_beat_one_long_visit_with_a_higher_score():
    visits = [Visit(1, 80, 0, 100, 10), Visit(2, 30, 0, 100, 6), Visit(3, 30, 0, 100, 6)]

    assert sorted(solve_visits(visits)[0]) == [1, 2]


def test_time_windows_determine_the_order():
    visits = [Visit(1, 10, 60, 60, 5), Visit(2, 10, 10, 10, 5), Visit(3, 10, 30, 40, 5)]

    assert solve_visits(visits) == [[1, 2, 0]]


def test_only_one_visit_of_a_group_is_selected():
    visits = [Visit(1, 10, 0, 90, 5, group="a"), Visit(2, 10, 0, 90, 9, group="a")]

    assert solve_visits(visits) == [[1]]


def test_capacity_limits_the_visits():
    visits = [Visit(index, 10, 0, 90, index, demands=[1]) for index in (1, 2, 3)]

    assert solve_visits(visits, capacities=(1,)) == [[2]]


def test_unreachable_visit_gives_an_empty_tour():
    assert solve_visits([Visit(1, 10, 0, 5, 100)]) == [[]]


def test_each_tour_keeps_to_its_own_limits():
    visits = [Visit(1, 10, 200, 250, 5), Visit(2, 10, 0, 50, 5)]

    assert solve_visits(visits, tours=[TourLimits(0, 100), TourLimits(200, 300)]) == [[1], [0]]


def test_spare_time_extends_the_visits_before_dinner_evenly():
    lunch = Window(Role.LUNCH, 780, 780, 60, 60, 840)
    sight = Window(Role.SIGHT, 780, 1100, 60, 90, 1200)
    dinner = Window(Role.DINNER, 1030, 1260, 60, 60, 1380)

    spans = assign_spans([lunch, sight, sight, dinner], [0, 10, 10, 10], start=540)

    assert spans[1:3] == [Span(850, 930), Span(940, 1020)]


def test_day_starts_later_instead_of_waiting_for_lunch():
    sight = Window(Role.SIGHT, 540, 775, 30, 45, 1200)
    lunch = Window(Role.LUNCH, 750, 840, 60, 60, 900)

    assert assign_spans([sight, lunch], [0, 10], start=540)[0] == Span(680, 725)
