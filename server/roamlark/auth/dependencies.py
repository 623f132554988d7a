from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from roamlark.auth.models import UserSession
from roamlark.auth.sessions import authenticate_token
from roamlark.core.dependencies import AppRuntime, Database
from roamlark.core.errors import UnauthorizedError
from roamlark.users.models import User

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_authenticated_session(
    credentials: Credentials, db: Database, runtime: AppRuntime
) -> UserSession:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return await authenticate_token(db, runtime, token=credentials.credentials)


AuthenticatedSession = Annotated[UserSession, Depends(get_authenticated_session)]


async def get_authenticated_user(session: AuthenticatedSession) -> User:
    return session.user


AuthenticatedUser = Annotated[User, Depends(get_authenticated_user)]
