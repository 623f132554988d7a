from fastapi import APIRouter

from roamlark.auth import code_sign_in, phone_numbers, platform_sign_in, sessions
from roamlark.auth.dependencies import AuthenticatedSession
from roamlark.auth.schemas import (
    ChallengeRead,
    EmailCodeCreate,
    NonceRead,
    PhoneCodeCreate,
    PlatformSessionCreate,
    SessionCreate,
    SessionRead,
)
from roamlark.core.dependencies import AppRuntime, ClientIp, Database
from roamlark.users.schemas import ProfileRead

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email-codes", status_code=201)
async def send_email_code(
    body: EmailCodeCreate, client_ip: ClientIp, db: Database, runtime: AppRuntime
) -> ChallengeRead:
    challenge_id = await code_sign_in.send_email_code(
        db, runtime, email=body.email, client_ip=client_ip
    )
    return ChallengeRead(challenge_id=challenge_id, address=body.email)


@router.get("/calling-codes")
async def list_calling_codes() -> list[phone_numbers.CallingCodeRead]:
    return phone_numbers.list_calling_codes()


@router.post("/phone-codes", status_code=201)
async def send_phone_code(
    body: PhoneCodeCreate, client_ip: ClientIp, db: Database, runtime: AppRuntime
) -> ChallengeRead:
    number = phone_numbers.normalize_phone_number(body.phone_number, country_code=body.country_code)
    challenge_id = await code_sign_in.send_phone_code(
        db, runtime, phone_number=number, client_ip=client_ip
    )
    return ChallengeRead(
        challenge_id=challenge_id, address=phone_numbers.format_phone_number(number)
    )


@router.post("/sessions", status_code=201)
async def create_session(
    body: SessionCreate, client_ip: ClientIp, db: Database, runtime: AppRuntime
) -> SessionRead:
    user = await code_sign_in.verify_code(
        db, runtime, challenge_id=body.challenge_id, code=body.code, client_ip=client_ip
    )
    token = await sessions.create_session_token(db, runtime, user_id=user.id)
    return SessionRead(token=token, profile=ProfileRead.model_validate(user))


@router.post("/nonces", status_code=201)
async def create_nonce(client_ip: ClientIp, runtime: AppRuntime) -> NonceRead:
    return NonceRead(nonce=await platform_sign_in.create_nonce(runtime, client_ip=client_ip))


@router.post("/platform-sessions", status_code=201)
async def create_platform_session(
    body: PlatformSessionCreate, client_ip: ClientIp, db: Database, runtime: AppRuntime
) -> SessionRead:
    user = await platform_sign_in.verify_platform_credentials(
        db, runtime, credentials=body, client_ip=client_ip
    )
    token = await sessions.create_session_token(db, runtime, user_id=user.id)
    return SessionRead(token=token, profile=ProfileRead.model_validate(user))


@router.delete("/sessions/current", status_code=204)
async def revoke_session(session: AuthenticatedSession, db: Database, runtime: AppRuntime) -> None:
    await sessions.revoke_session(db, runtime, session=session)
