from datetime import timedelta

import jwt
from pydantic import SecretStr

from haulbook.auth.tokens import load_signing_key
from tests.auth.requests import get_me
from tests.factories import SECRET_KEY, create_token
from tests.responses import get_error


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


async def renew_token(client, actor):
    response = await client.post("/auth/renew", headers=actor.auth_headers)
    return response.json()["token"]


async def test_token_expires_after_30_days(client, driver, advance_clock):
    advance_clock(timedelta(days=30))

    assert get_error(await get_me(client, driver.token)) == (401, "unauthenticated")


async def test_token_that_was_accepted_earlier_still_expires(client, driver, advance_clock):
    (await get_me(client, driver.token)).raise_for_status()

    advance_clock(timedelta(days=30))

    assert get_error(await get_me(client, driver.token)) == (401, "unauthenticated")


async def test_token_signed_with_another_key_is_refused(client, driver):
    token = jwt.encode(read_claims(driver.token), load_signing_key(SecretStr("x" * 32)))

    assert (await get_me(client, token)).status_code == 401


async def test_token_without_expiry_is_refused(client, driver):
    token = jwt.encode({"sid": read_claims(driver.token)["sid"]}, load_signing_key(SECRET_KEY))

    assert (await get_me(client, token)).status_code == 401


async def test_renewed_token_outlives_the_original(client, driver, advance_clock):
    advance_clock(timedelta(days=29))
    renewed_token = await renew_token(client, driver)
    advance_clock(timedelta(days=29))

    assert (await get_me(client, renewed_token)).status_code == 200


async def test_renewal_keeps_the_previous_token_valid(client, driver):
    await renew_token(client, driver)

    assert (await get_me(client, driver.token)).status_code == 200


async def test_sign_out_revokes_its_token(client, driver):
    await client.post("/auth/sign-out", headers=driver.auth_headers)

    assert (await get_me(client, driver.token)).status_code == 401


async def test_sign_out_revokes_a_token_renewed_from_its_own(client, driver, advance_clock):
    advance_clock(timedelta(days=1))
    renewed_token = await renew_token(client, driver)

    await client.post("/auth/sign-out", headers=driver.auth_headers)

    assert (await get_me(client, renewed_token)).status_code == 401


async def test_sign_out_keeps_another_phone_signed_in(client, session, driver):
    other_token = await create_token(session, driver.user)

    await client.post("/auth/sign-out", headers=driver.auth_headers)

    assert (await get_me(client, other_token)).status_code == 200
