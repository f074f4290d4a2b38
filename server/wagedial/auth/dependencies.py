from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from wagedial.accounts.models import Account
from wagedial.auth.authentication import Caller, authenticate_caller
from wagedial.auth.errors import SessionExpiredError, UnauthorizedError
from wagedial.dependencies import get_context
from wagedial.errors import document_errors

AUTHENTICATION_RESPONSES = document_errors(UnauthorizedError, SessionExpiredError)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="sessionToken", auto_error=False)),
]


# Both call their helpers directly: FastAPI resolves each nested Depends again for every request.
async def get_caller(credentials: BearerCredentials, request: Request) -> Caller:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_caller(await get_context(request), credentials.credentials)


async def get_caller_account(credentials: BearerCredentials, request: Request) -> Account:
    caller = await get_caller(credentials, request)
    return caller.account


CurrentCaller = Annotated[Caller, Depends(get_caller)]
CurrentAccount = Annotated[Account, Depends(get_caller_account)]
