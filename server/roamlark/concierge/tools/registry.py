"""The tools that every provider may call. None of them saves a Plan, books or pays."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from functools import cache
from typing import Any

from pydantic import BaseModel, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from roamlark.adapters.ai import ToolCall, ToolDefinition, ToolResult
from roamlark.concierge.context import TurnContext
from roamlark.concierge.tools.base import ToolProblemError
from roamlark.concierge.tools.esims import EsimQuery, search_esim_packages
from roamlark.concierge.tools.place_lookup import PlaceLookup, get_place
from roamlark.concierge.tools.place_search import search_places
from roamlark.concierge.tools.place_search_schemas import PlaceSearch
from roamlark.concierge.tools.plan_items import PlanItemQuery, list_plan_items
from roamlark.concierge.tools.rides import RideQuery, quote_ride
from roamlark.concierge.tools.trip_lookup import TripLookup, get_trip
from roamlark.concierge.tools.trips import TripQuery, plan_trip


@dataclass(frozen=True)
class Tool:
    run: Callable[[AsyncSession, TurnContext, Any], Awaitable[BaseModel]]
    """Its name and docstring are the tool's name and description."""
    arguments_type: type[BaseModel]


TOOLS_BY_NAME = {
    tool.run.__name__: tool
    for tool in (
        Tool(search_places, PlaceSearch),
        Tool(get_place, PlaceLookup),
        Tool(quote_ride, RideQuery),
        Tool(plan_trip, TripQuery),
        Tool(get_trip, TripLookup),
        Tool(search_esim_packages, EsimQuery),
        Tool(list_plan_items, PlanItemQuery),
    )
}


@cache
def list_tool_definitions() -> list[ToolDefinition]:
    return [
        ToolDefinition(name, str(tool.run.__doc__), tool.arguments_type.model_json_schema(False))
        for name, tool in TOOLS_BY_NAME.items()
    ]


async def run_tool_call(db: AsyncSession, context: TurnContext, call: ToolCall) -> ToolResult:
    """Run `call`. An invalid call gets an error result, which lets the provider correct it."""
    tool = TOOLS_BY_NAME.get(call.name)
    if tool is None:
        return _build_error_result(call, f"unknown tool; use one of {', '.join(TOOLS_BY_NAME)}")
    try:
        arguments = tool.arguments_type.model_validate_json(call.arguments.replace("\\u0000", ""))
    except ValidationError as error:
        causes = [f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors()]
        return _build_error_result(call, f"invalid arguments; {'; '.join(causes)}")

    try:
        content = await tool.run(db, context, arguments)
        context.answer_options = []
    except ToolProblemError as error:
        content = error.problem
        context.answer_options = error.problem.options

    result = ToolResult(call=call, content=content.model_dump(mode="json", exclude_defaults=True))
    validated_call = ToolCall(
        id="", name=call.name, arguments=arguments.model_dump_json(exclude_none=True)
    )
    context.tool_results.append(ToolResult(call=validated_call, content=result.content))
    return result


def _build_error_result(call: ToolCall, message: str) -> ToolResult:
    return ToolResult(call=call, content={"error": message})
