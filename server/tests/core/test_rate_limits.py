import httpx
import pytest

from roamlark.auth import code_sign_in
from roamlark.core.rate_limits import RateLimit
from tests.fixtures.api import PUBLIC_URL


async def request_code(app, client_ip):
    transport = httpx.ASGITransport(app, client=(client_ip, 443))
    async with httpx.AsyncClient(transport=transport, base_url=PUBLIC_URL) as client:
        return await client.post("/v1/auth/email-codes", json={"email": "maya@example.com"})


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 201),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 201),
    ],
)
async def test_a_client_is_one_ipv4_address_or_one_ipv6_network(
    app, monkeypatch, first_ip, second_ip, expected_status
):
    monkeypatch.setattr(code_sign_in, "CODES_PER_IP", RateLimit("codes_per_ip", "1/hour"))
    await request_code(app, first_ip)

    assert (await request_code(app, second_ip)).status_code == expected_status
