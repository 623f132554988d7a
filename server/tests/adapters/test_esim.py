"""The contract of `EsimProvisioner`, for the fake and for the HTTP adapter in front of a mock."""

from uuid import uuid4

import pytest

from dev.fakes.esim import PROVISIONER_CONTROL
from roamlark.adapters.esim import HttpEsimProvisioner
from roamlark.adapters.json_api import UnknownOutcomeError
from tests.fixtures.mock_providers import PROVIDER_API, mount_mock_providers

PROFILE_KEY = uuid4()


@pytest.fixture(params=["http", "fake"])
def provisioner(request, respx_mock, runtime, dev_store):
    def get_mode():
        return PROVISIONER_CONTROL.get_value(dev_store)

    if request.param == "fake":
        return runtime.adapters.esim_provisioner
    mount_mock_providers(
        respx_mock,
        choose_status=lambda _: "failed" if get_mode() == "error" else "issued",
        get_mode=get_mode,
    )
    return HttpEsimProvisioner(PROVIDER_API)


async def create_profile(provisioner):
    return await provisioner.create_profile(
        key=PROFILE_KEY, order_id=uuid4(), package_id="pt-3gb-7d"
    )


async def test_catalogue_has_more_than_200_destinations(provisioner):
    assert len((await provisioner.fetch_catalogue()).destinations) > 200


@pytest.mark.parametrize(("mode", "expected"), [("issue", "issued"), ("error", "failed")])
async def test_profile_reports_its_outcome(provisioner, dev_store, mode, expected):
    PROVISIONER_CONTROL.set_value(dev_store, mode)

    assert (await create_profile(provisioner)).status == expected


async def test_repeated_key_returns_the_first_profile(provisioner, dev_store):
    profile = await create_profile(provisioner)
    PROVISIONER_CONTROL.set_value(dev_store, "error")

    assert await create_profile(provisioner) == profile


async def test_unknown_key_is_not_found(provisioner):
    assert await provisioner.find_profile(key=PROFILE_KEY) is None


async def test_lookup_resolves_a_timeout(provisioner, dev_store):
    PROVISIONER_CONTROL.set_value(dev_store, "timeout")

    with pytest.raises(UnknownOutcomeError):
        await create_profile(provisioner)

    assert (await provisioner.find_profile(key=PROFILE_KEY)).is_issued


async def test_cancellation_blocks_a_late_profile(provisioner):
    await provisioner.cancel_profile(key=PROFILE_KEY)

    assert (await create_profile(provisioner)).status == "cancelled"


async def test_cancellation_revokes_an_issued_profile(provisioner):
    await create_profile(provisioner)

    assert (await provisioner.cancel_profile(key=PROFILE_KEY)).status == "cancelled"


@pytest.mark.parametrize("content", ["<html>", '{"status": "issued"}'])
async def test_malformed_http_response_is_an_unknown_outcome(respx_mock, content):
    respx_mock.put().respond(content=content)

    with pytest.raises(UnknownOutcomeError):
        await create_profile(HttpEsimProvisioner(PROVIDER_API))
