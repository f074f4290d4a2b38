from wagedial.errors import DomainError, ErrorCode


class UnauthorizedError(DomainError):
    status_code = 401
    error_code = ErrorCode.UNAUTHORIZED
    message = "the token is missing or invalid, or its session has ended"


class SessionExpiredError(DomainError):
    status_code = 401
    error_code = ErrorCode.SESSION_EXPIRED
    message = "the session token has expired; renew it with POST /auth/refresh"


class SignInRefusedError(DomainError):
    status_code = 401
    error_code = ErrorCode.IDENTITY_REFUSED
    message = "identityToken is invalid"


class SignInUnavailableError(DomainError):
    status_code = 503
    error_code = ErrorCode.IDENTITY_PROVIDER_UNAVAILABLE
    message = "identityToken cannot be verified because the identity provider is unavailable"
