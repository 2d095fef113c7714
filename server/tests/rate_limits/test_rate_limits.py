import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from haulbook.rate_limits.dependencies import get_client_network
from tests.auth.requests import sign_in
from tests.factories import create_actor
from tests.responses import get_error

EMAIL = "nobody@example.com"
WRONG_PASSWORD = "wrong password"


async def fail_sign_ins(client, email, attempt_count):
    return await asyncio.gather(*(sign_in(client, email, WRONG_PASSWORD) for _ in range(attempt_count)))


@pytest.mark.parametrize(
    ("route", "body", "max_attempts"),
    [
        ("POST /auth/sign-in", {"email": EMAIL, "password": WRONG_PASSWORD}, 10),
        ("POST /auth/sign-up", {"email": EMAIL, "password": WRONG_PASSWORD}, 10),
        ("POST /auth/password-reset", {"email": EMAIL}, 5),
        (
            "POST /auth/password-reset/confirm",
            {"email": EMAIL, "code": "0", "newPassword": WRONG_PASSWORD},
            20,
        ),
        ("POST /companies/join", {"inviteCode": "000000", "displayName": "Ken Sato"}, 10),
        ("POST /me/password", {"currentPassword": WRONG_PASSWORD, "newPassword": WRONG_PASSWORD}, 10),
        ("DELETE /me", {"password": WRONG_PASSWORD}, 10),
    ],
)
async def test_route_refuses_the_attempt_after_its_limit(client, new_user, route, body, max_attempts):
    responses = [
        await client.request(*route.split(), json=body, headers=new_user.auth_headers)
        for _ in range(max_attempts + 1)
    ]

    assert responses[-2].status_code != 429
    assert get_error(responses[-1]) == (429, "rate_limited")


async def test_concurrent_attempts_cannot_exceed_the_limit(client):
    responses = await fail_sign_ins(client, EMAIL, 15)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 5}


async def test_limit_also_refuses_the_right_password(client, driver):
    await fail_sign_ins(client, driver.user.email, 10)

    assert (await sign_in(client, driver.user.email)).status_code == 429


async def test_attempt_succeeds_after_retry_after(client, driver, advance_clock):
    await fail_sign_ins(client, driver.user.email, 10)
    refusal = await sign_in(client, driver.user.email)

    advance_clock(timedelta(seconds=int(refusal.headers["Retry-After"])))

    assert (await sign_in(client, driver.user.email)).status_code == 200


async def test_successful_sign_in_resets_the_count(client, driver):
    await fail_sign_ins(client, driver.user.email, 9)
    await sign_in(client, driver.user.email)

    assert (await sign_in(client, driver.user.email)).status_code == 200


async def test_one_ip_address_is_limited_across_emails(client, settings):
    settings.rate_limit_per_ip = 3

    responses = [await sign_in(client, f"user{index}@example.com") for index in range(4)]

    assert [response.status_code for response in responses] == [401, 401, 401, 429]


async def test_100_drivers_behind_one_ip_address_sign_in_together(client, session):
    drivers = [await create_actor(session) for _ in range(100)]

    responses = await asyncio.gather(*(sign_in(client, driver.user.email) for driver in drivers))

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    ("host", "expected"),
    [("192.0.2.7", "192.0.2.7"), ("::ffff:192.0.2.7", "192.0.2.7"), ("2001:db8:0:1::7", "2001:db8:0:1::/64")],
)
def test_client_network_is_an_ipv4_address_or_an_ipv6_prefix(host, expected):
    assert get_client_network(host) == expected
