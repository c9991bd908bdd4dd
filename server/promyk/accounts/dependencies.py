"""Route parameters that authenticate the caller and check the role."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from promyk.accounts.models import AuthSession, Profile, Role
from promyk.accounts.sessions import authenticate_token
from promyk.database import DatabaseSession
from promyk.errors import ForbiddenError, UnauthenticatedError
from promyk.settings import AppSettings

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_auth_session(
    credentials: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> AuthSession:
    if credentials is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    return await authenticate_token(session, settings, credentials.credentials)


async def get_optional_auth_session(
    credentials: BearerCredentials, session: DatabaseSession, settings: AppSettings
) -> AuthSession | None:
    """An expired token is a 401 and not an anonymous call, so that the app refreshes it."""
    if credentials is None:
        return None
    return await authenticate_token(session, settings, credentials.credentials)


CurrentAuthSession = Annotated[AuthSession, Depends(get_current_auth_session)]
OptionalAuthSession = Annotated[AuthSession | None, Depends(get_optional_auth_session)]


async def get_current_user(auth_session: CurrentAuthSession) -> Profile:
    return auth_session.profile


CurrentUser = Annotated[Profile, Depends(get_current_user)]


def check_role(user: Profile, *allowed_roles: Role) -> None:
    if user.role not in allowed_roles:
        raise ForbiddenError(f"role must be {' or '.join(allowed_roles)}, not {user.role}")


def require_role(*allowed_roles: Role) -> Callable[[AuthSession], Awaitable[Profile]]:
    async def get_user_with_role(auth_session: CurrentAuthSession) -> Profile:
        check_role(auth_session.profile, *allowed_roles)
        return auth_session.profile

    return get_user_with_role


CurrentCustomer = Annotated[Profile, Depends(require_role(Role.CUSTOMER))]
CurrentSalesperson = Annotated[Profile, Depends(require_role(Role.SALES))]
CurrentStaff = Annotated[Profile, Depends(require_role(Role.STAFF))]
