from typing import Annotated

from fastapi import APIRouter, Query

from roamlark.auth.dependencies import AuthenticatedUser
from roamlark.concierge import quota, service
from roamlark.concierge.schemas import (
    ChatTurnRead,
    ChatUsageRead,
    MessageCreate,
    MessagePage,
    MessagePreviewCreate,
    MessagePreviewRead,
)
from roamlark.core.dependencies import AppRuntime, Database

router = APIRouter(prefix="/chat", tags=["concierge"])


@router.get("/messages")
async def list_messages(
    user: AuthenticatedUser,
    db: Database,
    runtime: AppRuntime,
    before: Annotated[int | None, Query(ge=0, lt=2**53)] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> MessagePage:
    return await service.list_messages(db, runtime, user=user, before=before, limit=limit)


@router.post("/messages")
async def send_message(
    body: MessageCreate, user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> ChatTurnRead:
    """Run one turn. Repeating an `id` retries a failed message, or returns the stored reply."""
    return await service.send_message(db, runtime, user_id=user.id, body=body)


@router.post("/preview")
async def preview_message(
    body: MessagePreviewCreate, user: AuthenticatedUser, runtime: AppRuntime
) -> MessagePreviewRead:
    """Return the text as the provider would receive it. Nothing is stored or counted."""
    return service.preview_message(runtime, text=body.text)


@router.get("/usage")
async def get_chat_usage(
    user: AuthenticatedUser, db: Database, runtime: AppRuntime
) -> ChatUsageRead:
    return await quota.get_usage(db, user=user, now=runtime.clock.now())
