from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from roamlark.auth.challenges import CODE_LENGTH
from roamlark.core.schemas import RequestModel, ResponseModel
from roamlark.users.schemas import ProfileRead


class EmailCodeCreate(RequestModel):
    email: Annotated[EmailStr, AfterValidator(str.lower)]


class ChallengeRead(ResponseModel):
    challenge_id: UUID
    address: str


class SessionCreate(RequestModel):
    challenge_id: UUID
    code: str = Field(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$")


class SessionRead(ResponseModel):
    token: str
    profile: ProfileRead
