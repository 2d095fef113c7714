import pytest

from haulbook.members.models import Role
from tests.factories import create_actor
from tests.responses import get_error

RETEST = {"note": "Mouthwash", "retestAllowed": True}


@pytest.fixture
async def positive_id(phone):
    return await phone.save_roll_call(alcoholMgL=0.1)


@pytest.fixture
def post_review(manager_client):
    return lambda roll_call_id, body: manager_client.post(f"/roll-calls/{roll_call_id}/review", json=body)


async def test_review_records_the_manager_and_the_decision(positive_id, post_review):
    response = await post_review(positive_id, RETEST)

    assert response.json()["review"].items() >= (RETEST | {"reviewedByName": "Mika Tanaka"}).items()


async def test_count_covers_the_unreviewed_flags_of_the_company(
    phone, other_company_phone, positive_id, post_review, manager_client
):
    await phone.save_roll_call()
    await phone.save_roll_call(sleepOk=False)
    await other_company_phone.save_roll_call(sleepOk=False)
    await post_review(positive_id, {})

    assert (await manager_client.get("/roll-calls/review-count")).json() == {"count": 1}


async def test_retest_requires_a_note(positive_id, post_review):
    assert get_error(await post_review(positive_id, {"retestAllowed": True})) == (422, "validation_error")


async def test_retest_requires_a_positive_reading(phone, post_review):
    roll_call_id = await phone.save_roll_call(sleepOk=False)

    assert get_error(await post_review(roll_call_id, RETEST)) == (422, "validation_error")


async def test_review_cannot_be_replaced(positive_id, post_review):
    await post_review(positive_id, RETEST)

    assert get_error(await post_review(positive_id, {"note": "Sent home"})) == (409, "already_reviewed")


async def test_later_review_allows_the_retest_and_keeps_the_earlier_note(positive_id, post_review):
    await post_review(positive_id, {"note": "Wait an hour"})

    review = (await post_review(positive_id, RETEST)).json()["review"]

    assert (review["retestAllowed"], review["note"]) == (True, "Mouthwash\n(Mika Tanaka: Wait an hour)")


async def test_sole_manager_can_allow_their_own_retest(phone, manager, post_review):
    phone.actor = manager

    response = await post_review(await phone.save_roll_call(alcoholMgL=0.1), RETEST)

    assert response.status_code == 200


async def test_one_of_two_managers_cannot_allow_their_own_retest(
    session, company, phone, manager, post_review
):
    await create_actor(session, company, role=Role.MANAGER)
    phone.actor = manager

    response = await post_review(await phone.save_roll_call(alcoholMgL=0.1), RETEST)

    assert get_error(response) == (403, "self_retest_forbidden")


async def test_confirmation_keeps_an_earlier_one(session, company, client, phone, manager_client):
    ids = [await phone.save_roll_call("06:00"), await phone.save_roll_call("07:00")]
    second_manager = await create_actor(session, company, role=Role.MANAGER, display_name="Rin Kato")
    await client.post(
        "/roll-calls/confirm", json={"rollCallIds": ids[:1]}, headers=second_manager.auth_headers
    )

    await manager_client.post("/roll-calls/confirm", json={"rollCallIds": ids})

    roll_calls = (await manager_client.get("/roll-calls")).json()["items"]
    assert [item["confirmation"]["confirmedByName"] for item in roll_calls] == ["Mika Tanaka", "Rin Kato"]


async def test_confirmation_refuses_a_list_with_a_roll_call_of_another_company(
    phone, other_company_phone, manager_client
):
    ids = [await phone.save_roll_call(), await other_company_phone.save_roll_call()]

    response = await manager_client.post("/roll-calls/confirm", json={"rollCallIds": ids})

    assert get_error(response) == (403, "forbidden")
