"""The built-in provider. It keeps no state: each round replays the turn from the conversation."""

from itertools import chain

from pydantic import BaseModel

from roamlark.adapters.ai import Completion, Conversation, ToolCall
from roamlark.concierge.providers.rule_based.actions import choose_action
from roamlark.concierge.providers.rule_based.replies import describe_result
from roamlark.concierge.providers.rule_based.state import DialogueState
from roamlark.concierge.providers.rule_based.wording import Reply
from roamlark.concierge.settings import BUILT_IN_RECIPIENT
from roamlark.concierge.tools.registry import TOOLS_BY_NAME
from roamlark.concierge.understanding.parser import parse_message

MAX_SUGGESTION_COUNT = 6
TOOL_NAMES_BY_ARGUMENTS_TYPE = {tool.arguments_type: name for name, tool in TOOLS_BY_NAME.items()}


class RuleBasedProvider:
    recipient = BUILT_IN_RECIPIENT

    async def complete(self, conversation: Conversation) -> Completion:
        state = DialogueState(conversation.local_time, conversation.city_name)
        for result in chain.from_iterable(turn.tool_results for turn in conversation.history):
            state.record_result(result)

        replies = []
        tool_rounds = iter(conversation.rounds)
        for request in parse_message(conversation.user_text, conversation.local_time.date()):
            action = choose_action(request, state)
            if isinstance(action, Reply):
                replies.append(action)
            elif tool_round := next(tool_rounds, None):
                [result] = tool_round.results
                replies.append(describe_result(request, action, result.content, state))
                state.record_result(result)
                state.is_mid_message = True
            else:
                return Completion(tool_calls=[_build_tool_call(action, len(conversation.rounds))])
        return Completion(
            text="\n\n".join(dict.fromkeys(reply.text for reply in replies)),
            # A follow-up applies to the last request, so only its suggestions work.
            suggestions=replies[-1].suggestions[:MAX_SUGGESTION_COUNT],
        )


def _build_tool_call(arguments: BaseModel, index: int) -> ToolCall:
    return ToolCall(
        id=f"call_{index}",
        name=TOOL_NAMES_BY_ARGUMENTS_TYPE[type(arguments)],
        arguments=arguments.model_dump_json(exclude_none=True),
    )
