"""Routes for the preview's panel and the end-to-end tests."""

from fastapi import APIRouter
from pydantic import AwareDatetime

from dev.adapters import CONTROLS
from dev.dependencies import Store
from dev.fakes.clock import CLOCK_OFFSET_KEY, OffsetClock
from dev.fakes.mail import LAST_CODE_KEY
from dev.logins import TEST_LOGINS, Login, get_or_create_login_user
from dev.store import delete_redis_keys
from roamlark.auth.schemas import SessionRead
from roamlark.auth.sessions import create_session_token
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.core.errors import InvalidRequestError
from roamlark.core.schemas import RequestModel, ResponseModel
from roamlark.users.schemas import ProfileRead

router = APIRouter(prefix="/dev")


class ControlRead(ResponseModel):
    name: str
    label: str
    options: tuple[str, ...]
    value: str


class DevStateRead(ResponseModel):
    last_code: dict[str, str] | None
    logins: list[Login]
    controls: list[ControlRead]


class ControlUpdate(RequestModel):
    value: str


class ClockUpdate(RequestModel):
    time: AwareDatetime


@router.get("/state")
async def get_dev_state(store: Store) -> DevStateRead:
    return DevStateRead(
        last_code=store.get_value(LAST_CODE_KEY),
        logins=TEST_LOGINS,
        controls=[
            ControlRead(**vars(control), value=control.get_value(store)) for control in CONTROLS
        ],
    )


@router.put("/controls/{name}", status_code=204)
async def set_control(name: str, body: ControlUpdate, store: Store) -> None:
    control = next((control for control in CONTROLS if control.name == name), None)
    if control is None or body.value not in control.options:
        raise InvalidRequestError(f"no control has {name=} and the option {body.value!r}")
    control.set_value(store, body.value)


@router.get("/clock")
async def get_clock(runtime: AppRuntime) -> ClockUpdate:
    return ClockUpdate(time=runtime.clock.now())


@router.put("/clock", status_code=204)
async def set_clock(body: ClockUpdate, store: Store) -> None:
    OffsetClock(store).set_time(body.time)


@router.post("/reset", status_code=204)
async def reset_dev_state(store: Store, runtime: AppRuntime) -> None:
    """Restore the default controls and the real time, and clear the rate limits."""
    for control in CONTROLS:
        control.set_value(store, control.options[0])
    store.set_value(CLOCK_OFFSET_KEY, 0)
    delete_redis_keys(runtime.settings, "limits*")


@router.post("/sessions", status_code=201)
async def create_dev_session(body: Login, db: Database, runtime: AppRuntime) -> SessionRead:
    """Sign in without a code, as an account that has completed Onboarding."""
    user = await get_or_create_login_user(db, runtime, body)
    token = await create_session_token(db, runtime, user_id=user.id)
    return SessionRead(token=token, profile=ProfileRead.model_validate(user))
