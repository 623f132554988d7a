from fastapi import APIRouter

from roamlark.auth import service, sessions
from roamlark.auth.dependencies import AuthenticatedSession
from roamlark.auth.schemas import ChallengeRead, EmailCodeCreate, SessionCreate, SessionRead
from roamlark.core.dependencies import AppRuntime, ClientIp, Database
from roamlark.users.schemas import ProfileRead

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/email-codes", status_code=201)
async def send_email_code(
    body: EmailCodeCreate, client_ip: ClientIp, db: Database, runtime: AppRuntime
) -> ChallengeRead:
    challenge_id = await service.send_email_code(db, runtime, email=body.email, client_ip=client_ip)
    return ChallengeRead(challenge_id=challenge_id, address=body.email)


@router.post("/sessions", status_code=201)
async def create_session(
    body: SessionCreate, client_ip: ClientIp, db: Database, runtime: AppRuntime
) -> SessionRead:
    user = await service.verify_code(
        db, runtime, challenge_id=body.challenge_id, code=body.code, client_ip=client_ip
    )
    token = await sessions.create_session_token(db, runtime, user_id=user.id)
    return SessionRead(token=token, profile=ProfileRead.model_validate(user))


@router.delete("/sessions/current", status_code=204)
async def revoke_session(session: AuthenticatedSession, db: Database, runtime: AppRuntime) -> None:
    await sessions.revoke_session(db, runtime, session=session)
