from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from roamlark.auth.challenges import CODE_LENGTH
from roamlark.auth.models import IdentityProvider
from roamlark.core.schemas import RequestModel, ResponseModel
from roamlark.users.schemas import ProfileRead

PlatformProvider = Literal[IdentityProvider.APPLE, IdentityProvider.GOOGLE]


class EmailCodeCreate(RequestModel):
    email: Annotated[EmailStr, AfterValidator(str.lower)]


class PhoneCodeCreate(RequestModel):
    phone_number: str = Field(max_length=40)
    country_code: str | None = Field(default=None, pattern="^[A-Z]{2}$")


class ChallengeRead(ResponseModel):
    challenge_id: UUID
    address: str


class SessionCreate(RequestModel):
    challenge_id: UUID
    code: str = Field(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$")


class NonceRead(ResponseModel):
    nonce: str


class PlatformSessionCreate(RequestModel):
    provider: PlatformProvider
    identity_token: str = Field(max_length=8_000)
    authorization_code: str | None = Field(default=None, max_length=1_000)
    given_name: str | None = Field(default=None, max_length=1_000)


class SessionRead(ResponseModel):
    token: str
    profile: ProfileRead
