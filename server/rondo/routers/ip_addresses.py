from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request


async def get_ip_address(request: Request) -> str:
    """The key of per-address rate limits. An IPv6 subscriber controls a whole /64 network."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


IpAddressDep = Annotated[str, Depends(get_ip_address)]
