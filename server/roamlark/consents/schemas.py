from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from roamlark.consents.models import ConsentPurpose
from roamlark.consents.recipients import MAX_RECIPIENT_LENGTH
from roamlark.core.schemas import RequestModel, ResponseModel


class ConsentCreate(RequestModel):
    recipient: Annotated[str, Field(min_length=1, max_length=MAX_RECIPIENT_LENGTH)]


class ConsentRead(ResponseModel):
    id: UUID
    purpose: ConsentPurpose
    recipient: str
    granted_at: datetime
