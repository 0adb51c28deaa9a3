"""Argon2 password hashes, computed off the gevent event loop."""

import secrets
import unicodedata
from collections.abc import Callable
from functools import cache
from typing import TypeVar, cast

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from gevent import monkey
from gevent.threadpool import ThreadPool

# Each hash in progress takes 64 MiB.
MAX_CONCURRENT_HASH_COUNT = 2

Result = TypeVar("Result")

password_hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return _run_off_event_loop(lambda: password_hasher.hash(_normalise_password(password)))


def is_password_correct(password_hash: str | None, password: str) -> bool:
    """Take as long without a `password_hash` as with one, so timing reveals no account."""

    def compare_password() -> bool:
        try:
            return password_hasher.verify(
                password_hash or _get_decoy_hash(), _normalise_password(password)
            )
        except VerifyMismatchError:
            return False

    return _run_off_event_loop(compare_password)


def _normalise_password(password: str) -> str:
    # Keyboards differ in whether a macron is its own code point.
    return unicodedata.normalize("NFKC", password)


@cache
def _get_decoy_hash() -> str:
    return password_hasher.hash(secrets.token_hex())


@cache
def _get_thread_pool() -> ThreadPool:
    return ThreadPool(MAX_CONCURRENT_HASH_COUNT)


def _run_off_event_loop(function: Callable[[], Result]) -> Result:
    if not monkey.is_module_patched("socket"):
        return function()
    return cast(Result, _get_thread_pool().apply(function))
