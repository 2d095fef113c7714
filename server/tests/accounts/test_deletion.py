import pytest

from haulbook.clock import get_current_time
from haulbook.members.models import Role
from tests.auth.requests import get_me, sign_in, sign_up
from tests.factories import PASSWORD, create_actor, update_record
from tests.responses import get_error

pytestmark = pytest.mark.usefixtures("manager")


async def delete_account(client, actor, password=PASSWORD):
    return await client.request("DELETE", "/me", json={"password": password}, headers=actor.auth_headers)


async def test_deletion_removes_the_credentials(client, driver):
    await delete_account(client, driver)

    assert (await get_me(client, driver.token)).status_code == 401
    assert (await sign_in(client, driver.user.email)).status_code == 401


async def test_deletion_needs_the_password(client, driver):
    assert get_error(await delete_account(client, driver, "wrong password")) == (403, "wrong_password")


async def test_user_without_a_company_can_delete_their_account(client, new_user):
    assert (await delete_account(client, new_user)).status_code == 204


async def test_deactivated_member_can_free_their_email(client, session, driver):
    await update_record(session, driver.member, deactivated_at=get_current_time())

    await delete_account(client, driver)

    assert (await sign_up(client, driver.user.email)).status_code == 201


async def test_deletion_leaves_a_deactivated_member_without_a_user(client, session, driver):
    await delete_account(client, driver)

    await session.refresh(driver.member)
    assert (driver.member.user_id, driver.member.active) == (None, False)


async def test_deletion_closes_the_open_shift_and_keeps_its_report(client, manager, driver, phone):
    await phone.start_shift()

    await delete_account(client, driver)

    report = (await client.get(f"/reports/{phone.shift_id}", headers=manager.auth_headers)).json()
    assert (report["shift"]["driverName"], report["shift"]["state"]) == ("Ken Sato", "closed")


async def test_deletion_discards_unsent_mail(client, driver, deliver_mail):
    await client.post("/auth/password-reset", json={"email": driver.user.email})

    await delete_account(client, driver)

    assert await deliver_mail() == []


@pytest.mark.usefixtures("driver")
async def test_last_manager_of_other_members_is_refused(client, manager):
    assert get_error(await delete_account(client, manager)) == (409, "last_manager")


async def test_one_of_two_managers_can_delete_their_account(client, session, company, manager):
    await create_actor(session, company, role=Role.MANAGER)

    assert (await delete_account(client, manager)).status_code == 204


@pytest.mark.usefixtures("driver")
async def test_last_manager_of_a_deactivated_company_can_delete_their_account(
    client, session, company, manager
):
    await update_record(session, company, deactivated_at=get_current_time())

    assert (await delete_account(client, manager)).status_code == 204


async def test_deleting_the_only_active_member_deactivates_the_company(client, session, company, manager):
    await delete_account(client, manager)

    await session.refresh(company)
    assert not company.active
