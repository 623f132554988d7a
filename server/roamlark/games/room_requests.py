"""Answers the read-only socket messages. They receive a snapshot, which has no hidden tile."""

from random import Random

from roamlark.core.runtime import Runtime
from roamlark.games.engines import ENGINES
from roamlark.games.errors import IllegalActionError, NotYourTurnError
from roamlark.games.messages import DraftReply, DraftRequest, HintReply, HintRequest
from roamlark.games.options import BotLevel
from roamlark.games.rummy.drafts import check_draft
from roamlark.games.rummy.view import RummyView
from roamlark.games.schemas import RoomSnapshot


def answer_draft_request(snapshot: RoomSnapshot, request: DraftRequest) -> DraftReply:
    if not isinstance(snapshot.view, RummyView):
        raise IllegalActionError(f"game={snapshot.game} in status={snapshot.status} has no draft")
    check = check_draft(snapshot.view, request.sets, request.selected_tiles)
    return DraftReply(request_id=request.request_id, **dict(check))


async def compute_hint(runtime: Runtime, snapshot: RoomSnapshot, request: HintRequest) -> HintReply:
    view = snapshot.view
    if not snapshot.options.has_hints:
        raise IllegalActionError("room has has_hints=False")
    if view is None or view.current_seat != view.seat:
        raise NotYourTurnError(f"seat={snapshot.own_seat_index} is not to move")
    choose_action = ENGINES[snapshot.game].choose_action
    action = await runtime.bot_pool.run(choose_action, view, BotLevel.MEDIUM, Random())
    return HintReply(request_id=request.request_id, action=action)
