import asyncio

import pytest

from haulbook.auth import service
from haulbook.auth.models import User
from haulbook.errors import ApiError
from tests.auth.requests import get_me, sign_in, sign_up
from tests.factories import BCRYPT_ROUNDS, PASSWORD, update_record
from tests.responses import get_error


async def test_sign_up_signs_in_a_user_with_no_company(client):
    response = await sign_up(client, "ken@example.com")

    me = (await get_me(client, response.json()["token"])).json()
    assert (me["user"]["email"], me["member"], me["company"]) == ("ken@example.com", None, None)


async def test_sign_up_refuses_a_taken_email_in_any_case(client):
    await sign_up(client, "ken@example.com")

    assert get_error(await sign_up(client, "Ken@Example.com")) == (409, "email_taken")


async def test_concurrent_sign_ups_create_one_account(client):
    responses = await asyncio.gather(sign_up(client), sign_up(client), sign_up(client))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


@pytest.mark.parametrize("email", ["", "ken", "ken@", "ken sato@example.com", "ken\0@example.com"])
async def test_sign_up_refuses_an_invalid_email(client, email):
    assert get_error(await sign_up(client, email)) == (422, "validation_error")


@pytest.mark.parametrize(("length", "expected_status"), [(7, 422), (8, 201), (128, 201), (129, 422)])
async def test_sign_up_limits_the_password_length(client, length, expected_status):
    response = await sign_up(client, password="x" * length)

    assert response.status_code == expected_status


async def test_validation_error_does_not_repeat_the_password(client):
    response = await sign_up(client, password="hunter2")

    assert "hunter2" not in response.text


async def test_sign_in_returns_a_token_of_that_user(client, driver):
    response = await sign_in(client, driver.user.email)

    me = (await get_me(client, response.json()["token"])).json()
    assert me["user"]["id"] == str(driver.user.id)


async def test_sign_in_ignores_the_case_width_and_padding_of_the_email(client):
    await sign_up(client, "ken@example.com")

    assert (await sign_in(client, " Ｋｅｎ＠Example.com ")).status_code == 200


async def test_sign_in_accepts_a_full_width_password(client):
    await sign_up(client, password="truck-1234")

    assert (await sign_in(client, password="ｔｒｕｃｋ－１２３４")).status_code == 200


async def test_sign_in_refuses_a_wrong_password(client, driver):
    response = await sign_in(client, driver.user.email, "wrong password")

    assert get_error(response) == (401, "invalid_credentials")


async def test_sign_in_answers_an_unknown_email_like_a_wrong_password(client, driver):
    wrong_password_response = await sign_in(client, driver.user.email, "wrong password")
    unknown_email_response = await sign_in(client, "nobody@example.com")

    assert unknown_email_response.json() == wrong_password_response.json()


async def test_sign_in_compares_a_password_beyond_72_bytes(client):
    await sign_up(client, password="あ" * 30 + "い")

    assert (await sign_in(client, password="あ" * 30 + "う")).status_code == 401


async def test_sign_in_fails_if_the_password_changes_during_its_check(session, session_factory, driver):
    async with session_factory() as sign_in_session:
        user = await sign_in_session.get(User, driver.user.id)
        await update_record(session, driver.user, password_hash="changed")

        with pytest.raises(ApiError, match="password is wrong"):
            await service.verify_credentials(sign_in_session, user, PASSWORD, BCRYPT_ROUNDS)
