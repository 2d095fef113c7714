import pytest
from sqlmodel import select

from haulbook.clock import get_current_time
from haulbook.companies.models import Company
from tests.factories import update_record
from tests.responses import get_error

JAPANESE_STANDARD_LIMITS = {
    "dutySpanMinutes": 780,
    "maxDutySpanMinutes": 900,
    "monthlyDutySpanMinutes": 17040,
    "targetRestMinutes": 660,
    "minRestMinutes": 540,
    "continuousDrivingMinutes": 240,
}


async def post_company(client, actor, **overrides):
    body = {"name": "Hikari Unyu", "displayName": "Mika Tanaka", "timeZone": "Asia/Tokyo", "language": "en"}
    return await client.post("/companies", json=body | overrides, headers=actor.auth_headers)


async def join_company(client, actor, invite_code):
    body = {"inviteCode": invite_code, "displayName": "Ken Sato"}
    return await client.post("/companies/join", json=body, headers=actor.auth_headers)


async def get_company(client, actor):
    return (await client.get("/company", headers=actor.auth_headers)).json()


async def test_creator_becomes_the_manager(client, new_user):
    response = await post_company(client, new_user)

    assert response.json()["member"]["role"] == "manager"


async def test_new_company_has_the_japanese_hour_limits(client, new_user):
    await post_company(client, new_user)

    assert (await get_company(client, new_user))["hourLimits"] == JAPANESE_STANDARD_LIMITS


@pytest.mark.parametrize(
    ("language", "expected_label"),
    [("en", "Brake pedal travel and effect"), ("ja", "ブレーキ・ペダルの踏みしろ・効き")],
)
async def test_new_company_has_the_default_items_in_its_language(client, new_user, language, expected_label):
    await post_company(client, new_user, language=language)

    items = (await client.get("/inspection-items", headers=new_user.auth_headers)).json()
    assert (len(items), items[0]["label"]) == (21, expected_label)


@pytest.mark.parametrize("time_zone", ["Tokyo", "Asia", "../zones", "localtime", ""])
async def test_create_refuses_an_unknown_time_zone(client, new_user, time_zone):
    assert get_error(await post_company(client, new_user, timeZone=time_zone)) == (422, "validation_error")


async def test_member_cannot_create_a_second_company(client, session, company, driver):
    response = await post_company(client, driver)

    assert get_error(response) == (409, "already_member")
    assert (await session.exec(select(Company.id))).all() == [company.id]


async def test_invite_code_makes_the_user_a_driver(client, company, new_user):
    response = await join_company(client, new_user, company.invite_code)

    member = response.json()["member"]
    assert (member["companyId"], member["role"]) == (str(company.id), "driver")


@pytest.mark.parametrize("typed_code", ["k7m2qx", " K7M 2QX ", "K7M-2QX", "Ｋ７Ｍー２ＱＸ"])
async def test_invite_code_ignores_case_width_and_separators(client, session, company, new_user, typed_code):
    await update_record(session, company, invite_code="K7M2QX")

    assert (await join_company(client, new_user, typed_code)).status_code == 200


async def test_unknown_invite_code_is_not_found(client, new_user):
    assert get_error(await join_company(client, new_user, "000000")) == (404, "invite_code_not_found")


async def test_invite_code_of_a_deactivated_company_is_not_found(client, session, company, new_user):
    await update_record(session, company, deactivated_at=get_current_time())

    response = await join_company(client, new_user, company.invite_code)

    assert get_error(response) == (404, "invite_code_not_found")


async def test_member_cannot_join_a_second_company(client, driver, other_company):
    assert get_error(await join_company(client, driver, other_company.invite_code)) == (409, "already_member")


async def test_only_a_manager_receives_the_invite_code(client, company, manager, driver):
    assert (await get_company(client, manager))["inviteCode"] == company.invite_code
    assert (await get_company(client, driver))["inviteCode"] is None


async def test_regenerated_invite_code_replaces_the_previous_one(client, company, manager, new_user):
    response = await client.post("/company/invite-code", headers=manager.auth_headers)

    assert (await join_company(client, new_user, company.invite_code)).status_code == 404
    assert (await join_company(client, new_user, response.json()["inviteCode"])).status_code == 200


async def test_update_changes_only_the_given_fields(client, manager):
    previous_company = await get_company(client, manager)

    await client.patch("/company", json={"language": "ja", "name": None}, headers=manager.auth_headers)

    assert await get_company(client, manager) == previous_company | {"language": "ja"}


async def test_time_zone_change_records_the_previous_zone(client, session, company, manager):
    await client.patch("/company", json={"timeZone": "Europe/Vaduz"}, headers=manager.auth_headers)

    await session.refresh(company)
    assert (company.time_zone, company.previous_time_zones) == ("Europe/Vaduz", ["Asia/Tokyo"])


async def test_update_turns_an_hour_limit_off(client, manager):
    hour_limits = JAPANESE_STANDARD_LIMITS | {"continuousDrivingMinutes": None}

    await client.patch("/company", json={"hourLimits": hour_limits}, headers=manager.auth_headers)

    assert (await get_company(client, manager))["hourLimits"] == hour_limits


async def test_time_zone_list_omits_legacy_names(client, manager):
    names = (await client.get("/company/time-zones", headers=manager.auth_headers)).json()

    assert {"Asia/Tokyo", "UTC", "Japan", "Asia/Calcutta"} & set(names) == {"Asia/Tokyo", "UTC"}
