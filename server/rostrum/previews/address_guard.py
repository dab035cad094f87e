"""Keeps link previews away from the server's own network."""

from ipaddress import IPv6Address, ip_address, ip_network

import httpx

from rostrum.previews.web_client import WebClient

GLOBAL_UNICAST_IPV6 = ip_network("2000::/3")
# `is_global` accepts parts of these on Python 3.11: protocol assignments, and 6to4 tunnels.
REFUSED_NETWORKS = [ip_network("192.0.0.0/24"), ip_network("2002::/16")]


class FetchError(Exception):
    """The URL was refused, or its response is unusable."""


def is_public_address(text: str) -> bool:
    address = ip_address(text)
    # This also refuses the IPv6 forms that embed an IPv4 address, such as ::ffff:127.0.0.1.
    if isinstance(address, IPv6Address) and address not in GLOBAL_UNICAST_IPV6:
        return False
    if any(address in network for network in REFUSED_NETWORKS):
        return False
    return address.is_global and not address.is_multicast


async def resolve_public_address(client: WebClient, url: httpx.URL) -> str:
    """Return the address to connect to, or raise `FetchError` if any answer is not public."""
    if url.scheme not in ("http", "https") or not url.host:
        raise FetchError("url must be an absolute http or https URL")
    if url.port is not None or url.userinfo:
        raise FetchError("url must have the default port and no credentials")
    host = url.raw_host.decode()
    try:
        addresses = [str(ip_address(host))]
    except ValueError:
        addresses = await client.resolve_host(host)
    if not addresses or not all(map(is_public_address, addresses)):
        raise FetchError(f"{host} has an address that is not public")
    return addresses[0]
