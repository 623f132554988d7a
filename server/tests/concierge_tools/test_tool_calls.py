"""Calls tools with arguments that an outside model can send."""

import json
from uuid import uuid4

import pytest

from roamlark.adapters.ai import ToolCall
from roamlark.concierge.context import load_turn_context
from roamlark.concierge.schemas import MessageCreate
from roamlark.concierge.tools.registry import list_tool_definitions, run_tool_call
from roamlark.places.categories import Category

POSITION = {"lat": 38.7115, "lng": -9.137}


@pytest.fixture
async def castle(create_place):
    return await create_place(name="Old Castle", category=Category.LANDMARK)


@pytest.fixture
async def call_tool(runtime, user, castle):
    message = MessageCreate(id=uuid4(), text="Hello", position=POSITION)
    async with runtime.open_transaction() as db:
        context = await load_turn_context(db, runtime, user=user, message=message, replies=[])

    async def call(tool_name, **arguments):
        tool_call = ToolCall(id="call_a", name=tool_name, arguments=json.dumps(arguments))
        async with runtime.open_transaction() as db:
            return (await run_tool_call(db, context, tool_call)).content

    return call


async def test_place_has_travel_times_from_another_place(call_tool, castle, create_place):
    tavern = await create_place(name="Tavern")

    result = await call_tool("get_place", place_id=castle.id, location={"near_place_id": tavern.id})

    assert result["approach"]["origin"] == "Tavern"


async def test_unknown_origin_gives_no_travel_times_from_the_user(call_tool, castle):
    result = await call_tool("get_place", place_id=castle.id, location={"near_place_id": "osm:n0"})

    assert result["place"]["id"] == castle.id
    assert "approach" not in result


async def test_added_day_ignores_an_invented_city_id(call_tool):
    await call_tool("plan_trip", day_count=1)

    result = await call_tool("plan_trip", revisions=[{"kind": "add_days", "city_id": 1}])

    assert result["stays"] == [{"destination": "Lisbon", "day_count": 2}]


async def test_undo_is_reported_if_the_next_revision_is_refused(call_tool):
    await call_tool("plan_trip", day_count=1)
    await call_tool("plan_trip", revisions=[{"kind": "add_days"}])

    result = await call_tool("plan_trip", is_undo=True, revisions=[{"kind": "redo_day", "day": 9}])

    assert result["day_count"] == 1
    assert "isn’t part of this trip" in result["notes"][0]


@pytest.mark.parametrize(
    ("model_name", "field_name"),
    [("StopSelector", "day"), ("StopSelector", "position"), ("TripPreferences", "free_time")],
)
def test_trip_argument_has_a_description(model_name, field_name):
    [tool] = [tool for tool in list_tool_definitions() if tool.name == "plan_trip"]

    field_schema = tool.parameters["$defs"][model_name]["properties"][field_name]

    assert '"description"' in json.dumps(field_schema)
