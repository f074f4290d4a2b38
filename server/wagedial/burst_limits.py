"""Request rate limits, counted in each worker's memory. Daily quotas are in messages/quotas.py."""

from collections import Counter
from dataclasses import dataclass
from time import monotonic
from uuid import UUID

from slowapi import Limiter
from slowapi.util import get_remote_address

from wagedial.errors import BurstLimitError

WINDOW_SECONDS = 60


@dataclass(frozen=True)
class BurstLimits:
    """Requests allowed in one minute."""

    # For each route that needs no session. Phones behind a carrier's NAT share an address.
    per_address: int = 60
    # For all of an account's HTTP requests, socket handshakes and socket events together.
    per_account: int = 240


class BurstLimiter:
    """Limits addresses with slowapi, and accounts with a fixed-window counter.

    slowapi cannot see socket events, and its memory storage scans every key each 10 ms, which
    would slow every authenticated request in proportion to the number of active accounts.
    """

    def __init__(self, burst_limits: BurstLimits) -> None:
        limiter = Limiter(key_func=get_remote_address, key_style="endpoint")
        self.limit_by_address = limiter.limit(f"{burst_limits.per_address}/minute")
        self._account_limit = burst_limits.per_account
        self._window_start = monotonic()
        self._request_counts: Counter[UUID] = Counter()

    def count_account_request(self, user_id: UUID) -> None:
        """Count one request by user_id, and raise BurstLimitError if it exceeds the limit."""
        now = monotonic()
        if now - self._window_start >= WINDOW_SECONDS:
            self._window_start = now
            self._request_counts.clear()
        self._request_counts[user_id] += 1
        if self._request_counts[user_id] > self._account_limit:
            raise BurstLimitError
