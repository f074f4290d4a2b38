"""Request rate limits, counted in each worker's memory. Daily quotas are in messages/quotas.py."""

from dataclasses import dataclass
from uuid import UUID

from limits import parse
from slowapi import Limiter
from slowapi.util import get_remote_address

from wagedial.errors import BurstLimitError


@dataclass(frozen=True)
class BurstLimits:
    """Rates in slowapi's notation."""

    # For each route that needs no session. Phones behind a carrier's NAT share an address.
    per_address: str = "60/minute"
    # For all of an account's HTTP requests, socket handshakes and socket events together.
    per_account: str = "240/minute"


class BurstLimiter:
    def __init__(self, burst_limits: BurstLimits) -> None:
        limiter = Limiter(key_func=get_remote_address, key_style="endpoint")
        self.limit_by_address = limiter.limit(burst_limits.per_address)
        # slowapi's decorator cannot see socket events, so accounts use its counters directly.
        self._counters = limiter.limiter
        self._account_limit = parse(burst_limits.per_account)

    def count_account_request(self, user_id: UUID) -> None:
        """Count one request by user_id, and raise BurstLimitError if it exceeds the limit."""
        if not self._counters.hit(self._account_limit, user_id.hex):
            raise BurstLimitError
