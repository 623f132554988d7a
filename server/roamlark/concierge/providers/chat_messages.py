"""Converts between a `Conversation` and the message format of Chat Completions."""

import json
from pathlib import Path
from typing import Any

from pydantic import BaseModel, Field, ValidationError

from roamlark.adapters.ai import (
    AiProviderError,
    Completion,
    Conversation,
    PastTurn,
    ToolCall,
    ToolRound,
    TripOutline,
)

SYSTEM_PROMPT = Path(__file__).with_name("system_prompt.txt").read_text(encoding="utf-8")
MAX_PAST_RESULT_COUNT = 3


class FunctionCall(BaseModel):
    name: str
    arguments: str | dict[str, Any] | None = None
    """Some llama.cpp builds send an object."""


class RawToolCall(BaseModel):
    id: str | None = None
    function: FunctionCall


class AssistantMessage(BaseModel):
    content: str | None = None
    tool_calls: list[RawToolCall] | None = None


class Choice(BaseModel):
    message: dict[str, Any]


class CompletionResponse(BaseModel):
    choices: list[Choice] = Field(min_length=1)


def build_messages(conversation: Conversation) -> list[dict[str, Any]]:
    messages: list[dict[str, Any]] = [
        {"role": "system", "content": _build_system_prompt(conversation)}
    ]
    for turn in conversation.history:
        messages.append({"role": "user", "content": turn.user_text})
        messages.append({"role": "assistant", "content": turn.reply_text})
    messages.append({"role": "user", "content": conversation.user_text})
    for tool_round in conversation.rounds:
        messages.extend(_build_round_messages(tool_round))
    return messages


def parse_completion(body: bytes) -> Completion:
    try:
        raw_message = CompletionResponse.model_validate_json(body).choices[0].message
        message = AssistantMessage.model_validate(raw_message)
    except ValidationError:
        raise AiProviderError("response body is not a chat completion") from None

    # Several servers send tool calls with finish_reason="stop", so that field is not read.
    tool_calls = [_parse_tool_call(*entry) for entry in enumerate(message.tool_calls or [])]
    text = (message.content or "").strip()
    if not tool_calls and not text:
        raise AiProviderError("completion has neither content nor tool_calls")
    for index, tool_call in enumerate(tool_calls):
        raw_message["tool_calls"][index]["id"] = tool_call.id
        raw_message["tool_calls"][index]["function"]["arguments"] = tool_call.arguments
    return Completion(text=text, tool_calls=tool_calls, raw_message=raw_message)


def _parse_tool_call(index: int, raw_call: RawToolCall) -> ToolCall:
    arguments = raw_call.function.arguments or {}
    return ToolCall(
        id=raw_call.id or f"call_{index}",
        name=raw_call.function.name,
        arguments=arguments if isinstance(arguments, str) else json.dumps(arguments),
    )


def _build_system_prompt(conversation: Conversation) -> str:
    city_name = conversation.city_name
    prompt = SYSTEM_PROMPT.format(
        local_time=f"{conversation.local_time:%H:%M on %A %d %B %Y}",
        city_hint=f"The default city is {city_name}." if city_name else "No city is known yet.",
        trip_hint=_describe_trip(conversation.trip) if conversation.trip else "",
    )
    return prompt + _describe_past_results(conversation.history)


def _describe_trip(trip: TripOutline) -> str:
    days = ", ".join(f"{day:%a} {day} {name}" for day, name in trip.city_names_by_date.items())
    facts = {
        "Party size": trip.party_size,
        "Arrival on the first day": trip.arrival_time,
        "Departure on the last day": trip.departure_time,
    }
    sentences = [f"{label}: {value}." for label, value in facts.items() if value]
    kind = "saved Plan" if trip.is_saved else "unsaved draft"
    return " ".join([f"The traveller's {kind} has these days: {days}.", *sentences])


def _describe_past_results(history: list[PastTurn]) -> str:
    # Replaying these as tool messages would need vendor fields that are valid within one turn only.
    results = [result for turn in history for result in turn.tool_results]
    lines = [
        f"{result.call.name}({result.call.arguments}) returned {_serialize(result.content)}"
        for result in results[-MAX_PAST_RESULT_COUNT:]
    ]
    return "\n".join(["\nTool results of earlier turns, oldest first", *lines]) if lines else ""


def _build_round_messages(tool_round: ToolRound) -> list[dict[str, Any]]:
    tool_messages = [
        {"role": "tool", "tool_call_id": result.call.id, "content": _serialize(result.content)}
        for result in tool_round.results
    ]
    # Gemini and DeepSeek answer 400 unless their own fields of this message come back.
    return [tool_round.completion.raw_message, *tool_messages]


def _serialize(content: dict[str, Any]) -> str:
    return json.dumps(content, ensure_ascii=False)
