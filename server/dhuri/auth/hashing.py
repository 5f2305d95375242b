"""Hashes of passwords and of short secrets."""

import hmac

from argon2 import PasswordHasher
from argon2.exceptions import VerificationError

from dhuri.core.settings import Settings

# OWASP's Argon2id profile. The library's default takes 64 MB per concurrent sign-in.
PASSWORD_HASHER = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def hash_password(password: str) -> str:
    return PASSWORD_HASHER.hash(password)


def is_password_correct(password_hash: str, password: str) -> bool:
    if not password_hash:
        # Hashing takes as long as verifying, so timing does not reveal that no account exists.
        hash_password(password)
        return False
    try:
        return PASSWORD_HASHER.verify(password_hash, password)
    except VerificationError:
        return False


def calculate_keyed_hash(settings: Settings, text: str) -> str:
    """The key prevents an exhaustive search of a short code from a copy of the database."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"keyed-hash:{text}".encode(), "sha256").hexdigest()
