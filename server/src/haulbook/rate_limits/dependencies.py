from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from haulbook.database import DatabaseSession
from haulbook.rate_limits.limiter import RateLimiter
from haulbook.settings import AppSettings


def get_client_network(host: str) -> str:
    """Group IPv6 addresses by /64, because one subscriber can use every address of that prefix."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


async def get_rate_limiter(request: Request, session: DatabaseSession, settings: AppSettings) -> RateLimiter:
    host = request.client.host if request.client else ""
    return RateLimiter(session, get_client_network(host), settings.rate_limit_per_ip)


RequestRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
