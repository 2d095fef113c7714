import asyncio
from datetime import timedelta

import pytest

from haulbook.clock import get_current_time
from haulbook.members.models import Role
from haulbook.members.queries import count_active_managers
from tests.factories import create_actor, update_record
from tests.responses import get_error


async def patch_member(client, manager, target, **changes):
    return await client.patch(f"/members/{target.member.id}", json=changes, headers=manager.auth_headers)


@pytest.mark.usefixtures("driver", "other_manager")
async def test_list_holds_the_members_of_the_company_by_name(client, manager):
    response = await client.get("/members", headers=manager.auth_headers)

    assert [member["displayName"] for member in response.json()] == ["Ken Sato", "Mika Tanaka"]


async def test_promotion_applies_to_an_existing_token(client, manager, driver):
    await patch_member(client, manager, driver, role="manager")

    assert (await client.get("/members", headers=driver.auth_headers)).status_code == 200


async def test_deactivation_applies_to_an_existing_token(client, manager, driver):
    await patch_member(client, manager, driver, active=False)

    response = await client.get("/vehicles", headers=driver.auth_headers)
    assert get_error(response) == (403, "member_deactivated")


async def test_deactivation_closes_the_open_shift(client, manager, driver, phone):
    await phone.start_shift()

    await patch_member(client, manager, driver, active=False)

    shift = (await client.get(f"/reports/{phone.shift_id}", headers=manager.auth_headers)).json()["shift"]
    assert (shift["state"], shift["manualClose"]["closedByName"]) == ("closed", "Mika Tanaka")


async def test_repeated_deactivation_keeps_the_first_time(client, session, manager, driver):
    deactivated_at = get_current_time() - timedelta(days=1)
    await update_record(session, driver.member, deactivated_at=deactivated_at)

    await patch_member(client, manager, driver, active=False)

    await session.refresh(driver.member)
    assert driver.member.deactivated_at == deactivated_at


async def test_reactivation_restores_access(client, manager, driver):
    await patch_member(client, manager, driver, active=False)

    await patch_member(client, manager, driver, active=True)

    assert (await client.get("/vehicles", headers=driver.auth_headers)).status_code == 200


async def test_member_without_an_account_cannot_be_reactivated(client, session, manager, driver):
    await update_record(session, driver.member, user_id=None, deactivated_at=get_current_time())

    assert get_error(await patch_member(client, manager, driver, active=True)) == (409, "account_deleted")


@pytest.mark.parametrize("changes", [{"role": "driver"}, {"active": False}])
@pytest.mark.usefixtures("other_manager")
async def test_last_manager_is_protected(client, session, company, manager, changes):
    response = await patch_member(client, manager, manager, **changes)

    assert get_error(response) == (409, "last_manager")
    assert await count_active_managers(session, company.id) == 1


async def test_managers_who_demote_each_other_concurrently_leave_one(client, session, company, manager):
    second_manager = await create_actor(session, company, role=Role.MANAGER)

    await asyncio.gather(
        patch_member(client, manager, second_manager, role="driver"),
        patch_member(client, second_manager, manager, role="driver"),
    )

    assert await count_active_managers(session, company.id) == 1
