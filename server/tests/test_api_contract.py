"""Seeded Schemathesis run: no request causes status 500 or a response outside the schema."""

import asyncio
import os
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
EXAMPLE_COUNT = int(os.environ.get("API_CONTRACT_EXAMPLE_COUNT", "4"))
SESSION_ENDING_LABELS = {"DELETE /v1/profile", "DELETE /v1/auth/sessions/current"}
INPUT_KEYWORDS = {"parameters", "requestBody", "security"}


def can_generate_cases(operation, mode):
    """An operation without any input has no invalid request."""
    has_input = not INPUT_KEYWORDS.isdisjoint(operation.definition.raw)
    return operation.label not in SESSION_ENDING_LABELS and (mode.is_positive or has_input)


def list_operations(mode):
    """Return the operations with deletions last, so that the others find their resources."""
    operations = [result.ok() for result in SCHEMA.get_all_operations()]
    return sorted(
        (operation for operation in operations if can_generate_cases(operation, mode)),
        key=lambda operation: (operation.method == "delete", -len(operation.path)),
    )


def check_operation(operation, *, mode, base_url, token, resource_ids):
    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    @given(operation.as_strategy(generation_mode=mode))
    def check_case(case):
        for name in (case.path_parameters or {}).keys() & resource_ids.keys():
            case.path_parameters[name] = resource_ids[name]
        case.call_and_validate(
            base_url=base_url, headers={"Authorization": f"Bearer {token}"}, checks=CHECKS
        )

    check_case()


@pytest.mark.parametrize("mode", schemathesis.GenerationMode)
async def test_responses_match_the_schema(mode, active_account, create_token, socket_url):
    token = await create_token(active_account.user)

    for operation in list_operations(mode):
        # Schemathesis blocks, and the server runs on this test's event loop.
        await asyncio.to_thread(
            check_operation,
            operation,
            mode=mode,
            base_url=socket_url.replace("ws://", "http://"),
            token=token,
            resource_ids=active_account.resource_ids,
        )
