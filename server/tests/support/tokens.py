import time

import jwt

from dev.app import DevSettings


def reissue_session_token(session_token, lifetime_seconds=900, secret=None):
    """Sign the claims of session_token again, with another lifetime or secret."""
    claims = jwt.decode(session_token, options={"verify_signature": False})
    key = jwt.Key.from_secret(secret or DevSettings().session_secret.get_secret_value())
    return jwt.encode({**claims, "exp": int(time.time()) + lifetime_seconds}, key)
