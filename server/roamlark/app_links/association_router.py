"""The files from which iOS and Android learn that the app may open this server's links."""

from typing import Any

from fastapi import APIRouter

from roamlark.core.dependencies import AppRuntime
from roamlark.core.errors import NotFoundError

BUNDLE_ID = "com.roamlark.app"
APP_LINK_PATHS = [
    "/chat",
    "/esims",
    "/games",
    "/invitations/*",
    "/map",
    "/places/*",
    "/plans",
    "/plans/*",
    "/profile",
    "/referrals/*",
    "/rooms/*",
    "/stars",
    "/today",
]

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(runtime: AppRuntime) -> dict[str, Any]:
    team_id = runtime.settings.apple_team_id
    if team_id is None:
        raise NotFoundError("APPLE_TEAM_ID is not set")
    # iOS applies the first matching component, so the calendar download stays in the browser.
    components = [
        {"/": "/invitations/*/calendar.ics", "exclude": True},
        *({"/": path} for path in APP_LINK_PATHS),
    ]
    details = {"appIDs": [f"{team_id}.{BUNDLE_ID}"], "components": components}
    return {"applinks": {"details": [details]}}


@router.get("/assetlinks.json")
async def get_android_association(runtime: AppRuntime) -> list[dict[str, Any]]:
    fingerprints = runtime.settings.android_certificate_fingerprints
    if fingerprints is None:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": BUNDLE_ID,
        "sha256_cert_fingerprints": fingerprints.split(","),
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
