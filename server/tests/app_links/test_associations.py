import pytest
from pydantic import ValidationError

from roamlark.app_links.settings import AppLinkSettings
from tests.fixtures.api import build_client

APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"
FINGERPRINTS = [":".join(["AB"] * 32), ":".join(["01"] * 32)]


@pytest.fixture
async def configured_client(start_app, settings):
    values = {
        "apple_team_id": "TEAM123456",
        "android_certificate_fingerprints": ",".join(FINGERPRINTS),
    }
    return build_client(await start_app(settings.model_copy(update=values)))


async def test_apple_association_names_the_app(configured_client):
    response = await configured_client.get(APPLE_PATH)

    assert response.json()["applinks"]["details"][0]["appIDs"] == ["TEAM123456.com.roamlark.app"]


async def test_android_association_lists_every_certificate(configured_client):
    response = await configured_client.get(ANDROID_PATH)

    assert response.json()[0]["target"] == {
        "namespace": "android_app",
        "package_name": "com.roamlark.app",
        "sha256_cert_fingerprints": FINGERPRINTS,
    }


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_association_is_json_without_redirect(configured_client, path):
    response = await configured_client.get(path)

    assert (response.status_code, response.headers["content-type"]) == (200, "application/json")


@pytest.mark.parametrize("path", [APPLE_PATH, ANDROID_PATH])
async def test_unconfigured_association_is_not_found(anonymous_client, path):
    response = await anonymous_client.get(path)

    assert response.status_code == 404


def test_sha1_fingerprint_is_refused():
    with pytest.raises(ValidationError):
        AppLinkSettings(android_certificate_fingerprints=":".join(["AB"] * 20))
