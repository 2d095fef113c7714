from haulbook.clock import get_current_time
from tests.auth.requests import get_me, sign_in
from tests.factories import PASSWORD, create_token, update_record
from tests.responses import get_error

NEW_PASSWORD = "a new password"


async def change_password(client, actor, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await client.post("/me/password", json=body, headers=actor.auth_headers)


async def test_me_holds_the_member(client, company, driver):
    response = await get_me(client, driver.token)

    assert response.json()["member"] == {
        "id": str(driver.member.id),
        "companyId": str(company.id),
        "userId": str(driver.user.id),
        "displayName": "Ken Sato",
        "role": "driver",
        "active": True,
    }


async def test_me_reports_a_deactivated_company(client, session, company, driver):
    await update_record(session, company, deactivated_at=get_current_time())

    assert (await get_me(client, driver.token)).json()["company"]["active"] is False


async def test_me_hides_the_invite_code_from_a_deactivated_manager(client, session, manager):
    await update_record(session, manager.member, deactivated_at=get_current_time())

    assert (await get_me(client, manager.token)).json()["company"]["inviteCode"] is None


async def test_update_me_stores_the_normalized_name(client, driver):
    await client.patch("/me", json={"displayName": " ｻﾄｳ　健 "}, headers=driver.auth_headers)

    assert (await get_me(client, driver.token)).json()["member"]["displayName"] == "サトウ 健"


async def test_password_change_replaces_the_password(client, driver):
    await change_password(client, driver)

    assert (await sign_in(client, driver.user.email, PASSWORD)).status_code == 401
    assert (await sign_in(client, driver.user.email, NEW_PASSWORD)).status_code == 200


async def test_password_change_revokes_only_the_other_tokens(client, session, driver):
    other_token = await create_token(session, driver.user)

    await change_password(client, driver)

    assert (await get_me(client, other_token)).status_code == 401
    assert (await get_me(client, driver.token)).status_code == 200


async def test_password_change_needs_the_current_password(client, driver):
    assert get_error(await change_password(client, driver, "wrong password")) == (403, "wrong_password")
