from uuid import UUID

from fastapi import APIRouter

from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.consents import service
from roamlark.consents.schemas import ConsentCreate, ConsentRead
from roamlark.core.dependencies import AppRuntime, Database

router = APIRouter(tags=["consents"])


@router.get("/consents")
async def list_consents(user: AuthenticatedUser, db: Database) -> list[ConsentRead]:
    consents = await service.list_active_consents(db, user_id=user.id)
    return [ConsentRead.model_validate(consent) for consent in consents]


@router.post("/consents")
async def grant_consent(
    body: ConsentCreate, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> ConsentRead:
    consent = await service.grant_consent(db, runtime, user_id=user.id, recipient=body.recipient)
    return ConsentRead.model_validate(consent)


@router.delete("/consents/{consent_id}", status_code=204)
async def revoke_consent(
    consent_id: UUID, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> None:
    await service.revoke_consent(db, runtime, user_id=user.id, consent_id=consent_id)
