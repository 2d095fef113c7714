import asyncio
import re
from datetime import timedelta

import pytest

from haulbook.companies.models import Language
from tests.auth.requests import get_me, sign_in
from tests.factories import update_record
from tests.responses import get_error

NEW_PASSWORD = "a new password"
WRONG_CODE = "0"


async def request_reset(client, email, **fields):
    return await client.post("/auth/password-reset", json={"email": email, **fields})


async def confirm_reset(client, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return await client.post("/auth/password-reset/confirm", json=body)


def read_code(message):
    return re.search(r"\d{6}", message.get_content()).group()


@pytest.fixture
def email(driver):
    return driver.user.email


@pytest.fixture
async def code(client, email, deliver_mail):
    await request_reset(client, email)
    [message] = await deliver_mail()
    return read_code(message)


async def test_mailed_code_sets_the_new_password(client, email, code):
    await confirm_reset(client, email, code)

    assert (await sign_in(client, email, NEW_PASSWORD)).status_code == 200


async def test_reset_signs_the_user_in(client, email, code):
    response = await confirm_reset(client, email, code)

    assert (await get_me(client, response.json()["token"])).status_code == 200


async def test_reset_revokes_earlier_tokens(client, driver, email, code):
    await confirm_reset(client, email, code)

    assert (await get_me(client, driver.token)).status_code == 401


async def test_code_may_be_typed_with_a_space(client, email, code):
    assert (await confirm_reset(client, email, f"{code[:3]} {code[3:]}")).status_code == 200


async def test_code_works_once_even_concurrently(client, email, code):
    responses = await asyncio.gather(confirm_reset(client, email, code), confirm_reset(client, email, code))

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_code_expires_after_15_minutes(client, email, code, advance_clock):
    advance_clock(timedelta(minutes=15))

    assert get_error(await confirm_reset(client, email, code)) == (422, "invalid_reset_code")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(client, email, code, wrong_attempt_count, expected_status):
    for _ in range(wrong_attempt_count):
        await confirm_reset(client, email, WRONG_CODE)

    assert (await confirm_reset(client, email, code)).status_code == expected_status


@pytest.mark.usefixtures("code")
async def test_new_code_works_after_the_attempts_of_the_first_ran_out(client, email, deliver_mail):
    for _ in range(5):
        await confirm_reset(client, email, WRONG_CODE)

    await request_reset(client, email)

    _, message = await deliver_mail()
    assert (await confirm_reset(client, email, read_code(message))).status_code == 200


async def test_code_does_not_reset_another_account(client, code, other_driver):
    response = await confirm_reset(client, other_driver.user.email, code)

    assert get_error(response) == (422, "invalid_reset_code")


async def test_request_for_an_unknown_email_succeeds_and_sends_nothing(client, deliver_mail):
    response = await request_reset(client, "nobody@example.com")

    assert (response.status_code, await deliver_mail()) == (204, [])


@pytest.mark.usefixtures("code")
async def test_confirmation_answers_an_unknown_email_like_a_wrong_code(client, email):
    wrong_code_response = await confirm_reset(client, email, WRONG_CODE)
    unknown_email_response = await confirm_reset(client, "nobody@example.com", WRONG_CODE)

    assert unknown_email_response.json() == wrong_code_response.json()


async def test_mail_uses_the_company_language(client, session, company, email, deliver_mail):
    await update_record(session, company, language=Language.JA)

    await request_reset(client, email, language="en")

    [message] = await deliver_mail()
    assert "パスワード再設定" in message["Subject"]


async def test_mail_uses_the_requested_language_without_a_company(client, new_user, deliver_mail):
    await request_reset(client, new_user.user.email, language="ja")

    [message] = await deliver_mail()
    assert "パスワード再設定" in message["Subject"]
