"""Driven by openapi.json, so a new route is covered without a new test."""

import json
import re
from pathlib import Path
from uuid import uuid4

from tests.fixtures.account import create_photo
from tests.fixtures.places import LISBON_ID

OPENAPI_PATHS = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())["paths"]
OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, operations in OPENAPI_PATHS.items()
    for method, operation in operations.items()
}
PUBLIC_OPERATION_IDS = {
    "check_health",
    "check_readiness",
    "create_nonce",
    "create_platform_session",
    "create_session",
    "get_config",
    "list_calling_codes",
    "list_currencies",
    "receive_ride_reply",
    "send_email_code",
    "send_phone_code",
}
# These select data that every signed-in user may read.
SHARED_PARAMETER_NAMES = {"place_id", "code", "token", "destination_id", "package_id"}

RIDE_LOCATION = {"name": "Rua Augusta 1"}
# A valid body, so that the request reaches the ownership check.
REQUEST_OPTIONS = {
    "post /v1/plans/{plan_id}/guests": {"json": {"id": str(uuid4()), "name": "Eve"}},
    "put /v1/plans/{plan_id}/membership": {"json": {"rsvp": "going"}},
    "patch /v1/plans/{plan_id}/days/{day}": {"json": {"cityId": LISBON_ID}},
    "post /v1/plans/{plan_id}/items": {
        "json": {"id": str(uuid4()), "day": 1, "kind": "note", "note": "Hi"}
    },
    "put /v1/rides/{ride_id}": {
        "json": {
            "pickup": RIDE_LOCATION,
            "dropoff": RIDE_LOCATION,
            "pickupAt": "2027-05-15T09:00:00",
            "passengerCount": 1,
        }
    },
    "put /v1/places/{place_id}/receipts/{receipt_id}": {"files": {"image": create_photo()}},
}


def list_parameter_names(path):
    return re.findall(r"{(\w+)}", path)


async def test_every_non_public_route_refuses_a_missing_token(anonymous_client):
    accepted_operation_ids = set()
    for operation_id, (method, path) in OPERATIONS.items():
        response = await anonymous_client.request(method, re.sub(r"{\w+}", "1", path))
        if response.status_code != 401:
            accepted_operation_ids.add(operation_id)

    assert accepted_operation_ids == PUBLIC_OPERATION_IDS


async def test_every_resource_refuses_another_user(active_account, client):
    statuses = {}
    for method, path in OPERATIONS.values():
        if set(list_parameter_names(path)) - SHARED_PARAMETER_NAMES:
            route = f"{method} {path}"
            response = await client.request(
                method,
                path.format(**active_account.resource_ids),
                **REQUEST_OPTIONS.get(route, {"json": {}}),
            )
            statuses[route] = response.status_code

    assert len(statuses) > 20
    assert statuses == dict.fromkeys(statuses, 404)
