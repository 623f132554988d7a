"""The built-in provider. It keeps no state: each round replays the turn from the conversation."""

import asyncio
from collections.abc import Iterator
from itertools import chain
from typing import Any

from pydantic import BaseModel

from roamlark.adapters.ai import Completion, Conversation, ToolCall, ToolResult
from roamlark.concierge.providers.rule_based.actions import Action, list_actions
from roamlark.concierge.providers.rule_based.replies import describe_result
from roamlark.concierge.providers.rule_based.requests import list_requests
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.state_updates import record_result, record_turn
from roamlark.concierge.providers.rule_based.wording import Reply
from roamlark.concierge.settings import BUILT_IN_RECIPIENT
from roamlark.concierge.tools.base import MAX_ROUND_COUNT, ProblemCode
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.registry import TOOLS_BY_NAME
from roamlark.concierge.understanding.request import ParsedRequest

MAX_SUGGESTION_COUNT = 6
UNKNOWN_NAME_PROBLEMS = (
    ProblemCode.PLACE_NOT_FOUND,
    ProblemCode.LOCATION_NOT_FOUND,
    ProblemCode.LOCATION_NOT_COVERED,
    ProblemCode.LOCATION_IN_OTHER_CITY,
)
TOOL_NAMES_BY_ARGUMENTS_TYPE = {tool.arguments_type: name for name, tool in TOOLS_BY_NAME.items()}


class RuleBasedProvider:
    recipient = BUILT_IN_RECIPIENT

    async def complete(self, conversation: Conversation) -> Completion:
        # A long message, or the first of a process, would stall the event loop.
        return await asyncio.to_thread(_complete_turn, conversation)


def _complete_turn(conversation: Conversation) -> Completion:
    state = DialogueState(
        conversation.local_time,
        outline=conversation.trip,
        city_name=conversation.city_name,
        is_user_in_city=conversation.is_user_in_city,
        last_reply_text=conversation.history[-1].reply_text if conversation.history else None,
    )
    for turn in conversation.history:
        record_turn(state, turn)

    replies = []
    results = chain.from_iterable(tool_round.results for tool_round in conversation.rounds)
    requests = list_requests(conversation.user_text, state)
    for request in requests:
        *guesses, last_action = list_actions(request, state)
        max_guess_count = MAX_ROUND_COUNT // len(requests) - 1
        outcome = _answer_request(
            request, [*guesses[:max_guess_count], last_action], state, results
        )
        if not isinstance(outcome, Reply):
            return Completion(tool_calls=[_build_tool_call(outcome, len(conversation.rounds))])
        replies.append(outcome)
        state.is_mid_message = True
    return Completion(
        text="\n\n".join(dict.fromkeys(reply.text for reply in replies)),
        # A follow-up applies to the last request, so only its suggestions work.
        suggestions=replies[-1].suggestions[:MAX_SUGGESTION_COUNT],
    )


def _answer_request(
    request: ParsedRequest,
    actions: list[Action],
    state: DialogueState,
    results: Iterator[ToolResult],
) -> Action:
    """Return the reply, or the arguments of the first tool call that `results` does not cover."""
    for action in actions:
        if isinstance(action, Reply) or (result := next(results, None)) is None:
            return action
        reply = describe_result(request, action, result.content, state)
        record_result(state, result)
        if not _is_unknown_name(action, result.content):
            break
    return reply


def _is_unknown_name(query: BaseModel, content: dict[str, Any]) -> bool:
    if "problem" in content:
        return content["problem"] in UNKNOWN_NAME_PROBLEMS
    return isinstance(query, PlaceSearch) and bool(query.keyword) and not content.get("places")


def _build_tool_call(arguments: BaseModel, index: int) -> ToolCall:
    return ToolCall(
        id=f"call_{index}",
        name=TOOL_NAMES_BY_ARGUMENTS_TYPE[type(arguments)],
        arguments=arguments.model_dump_json(exclude_none=True),
    )
