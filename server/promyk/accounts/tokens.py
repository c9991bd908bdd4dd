"""Access tokens, opaque tokens and codes that people type."""

import hashlib
import hmac
import secrets
from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt

from promyk.clock import get_now
from promyk.errors import UnauthenticatedError
from promyk.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"
OPAQUE_TOKEN_BYTES = 32
# Omits 0, O, 1, I and L, which are confused when read or dictated.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def generate_token() -> str:
    return secrets.token_urlsafe(OPAQUE_TOKEN_BYTES)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def sign_text(settings: Settings, text: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, text.encode(), hashlib.sha256).hexdigest()


def derive_next_refresh_token(settings: Settings, refresh_token: str) -> str:
    """The successor is deterministic, so duplicated or reordered refreshes agree on it."""
    return sign_text(settings, f"refresh:{refresh_token}")


@cache
def _load_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, JWT_ALGORITHM)


def load_signing_key(settings: Settings) -> jwt.Key:
    return _load_key(settings.secret_key.get_secret_value())


def encode_access_token(settings: Settings, profile_id: UUID, auth_session_id: UUID) -> str:
    claims = {
        "sub": str(profile_id),
        "sid": str(auth_session_id),
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(settings), JWT_ALGORITHM)


def decode_access_token(settings: Settings, access_token: str) -> UUID:
    """Return the ID of the AuthSession that `access_token` names."""
    try:
        claims = jwt.decode(
            access_token,
            load_signing_key(settings),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("The access token is invalid or expired") from error
    return UUID(claims["sid"])
