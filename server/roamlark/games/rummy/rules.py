from random import Random

from roamlark.games.actions import DrawTile, GameAction, PassTurn, SubmitTable
from roamlark.games.errors import IllegalActionError
from roamlark.games.options import GameOptions
from roamlark.games.rummy.drafts import check_draft
from roamlark.games.rummy.solver import arrange_tiles
from roamlark.games.rummy.state import RummyState, get_mode_rules
from roamlark.games.rummy.tiles import flatten_sets, list_tiles
from roamlark.games.rummy.view import build_view
from roamlark.games.state import GameEvent, GameEventKind, deal_tiles


def create_state(options: GameOptions, seat_count: int, random_generator: Random) -> RummyState:
    rules = get_mode_rules(options.mode, seat_count)
    hands, stock = deal_tiles(
        list_tiles(rules.max_value),
        seat_count=seat_count,
        hand_size=rules.rack_size,
        random_generator=random_generator,
    )
    # A rack of complete sets would win at once, possibly before another seat's first turn.
    if any(arrange_tiles(hand, [], max_value=rules.max_value) for hand in hands):
        return create_state(options, seat_count, random_generator)
    first_seat = random_generator.randrange(seat_count)
    return RummyState(options=options, hands=hands, stock=stock, current_seat=first_seat)


def apply_action(state: RummyState, seat: int, action: GameAction) -> RummyState:
    if seat != state.current_seat:
        raise IllegalActionError(f"seat={seat} is not current_seat={state.current_seat}")

    state = state.copy_for_update()
    match action:
        case SubmitTable():
            event = _replace_table(state, seat, action.sets)
        case DrawTile() if state.undrawn_count:
            state.draw_tile(seat)
            event = GameEvent(kind=GameEventKind.DRAW, seat=seat, drawn_count=1)
        case PassTurn() if not state.undrawn_count:
            event = GameEvent(kind=GameEventKind.PASS, seat=seat)
        case _:
            raise IllegalActionError(
                f"action type={action.type} is illegal with pool_count={state.undrawn_count}"
            )
    state.history.append(event)

    if _is_game_over(state):
        state.current_seat = None
        state.winner_seats = [
            ranked_seat for ranked_seat, rank in enumerate(state.compute_ranks()) if rank == 1
        ]
    else:
        state.current_seat = (seat + 1) % len(state.hands)
    return state


def _replace_table(state: RummyState, seat: int, sets: list[list[str]]) -> GameEvent:
    check = check_draft(build_view(state, seat), sets)
    if not check.can_submit:
        raise IllegalActionError(f"table is illegal: error={check.error}")
    state.table = [reading.tiles for reading in check.sets]
    # In table order, because rack order would reveal when each tile was drawn.
    played_tiles = [tile for tile in flatten_sets(state.table) if tile in state.hands[seat]]
    state.hands[seat] = [tile for tile in state.hands[seat] if tile not in played_tiles]
    return GameEvent(kind=GameEventKind.PLAY, seat=seat, played_tiles=played_tiles)


def _is_game_over(state: RummyState) -> bool:
    seat_count = len(state.hands)
    last_kinds = [event.kind for event in state.history[-seat_count:]]
    has_everyone_passed = last_kinds == [GameEventKind.PASS] * seat_count
    return not all(state.hands) or has_everyone_passed or state.remaining_turn_count == 0
