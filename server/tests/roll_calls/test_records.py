import pytest

from tests.phone import expect_rejection, get_local_time
from tests.responses import get_error


async def list_roll_call_ids(client, **params):
    response = await client.get("/roll-calls", params=params)
    return [roll_call["id"] for roll_call in response.raise_for_status().json()["items"]]


async def test_roll_call_keeps_every_answer(phone, manager_client):
    answers = {
        "type": "post",
        "alcoholMgL": 0.004,
        "detectorUsed": False,
        "health": "unwell",
        "symptoms": "Headache",
        "sleepOk": False,
        "checkerName": "田中 美香",
        "method": "other",
        "methodDetail": "Video call",
        "instructions": "Drive slowly",
        "dutyReport": "Fog on the bridge",
        "handoverNote": "Tank is half full",
    }

    roll_call_id = await phone.save_roll_call(**answers)

    assert (await manager_client.get(f"/roll-calls/{roll_call_id}")).json().items() >= answers.items()


@pytest.mark.parametrize(
    "answers",
    [{"alcoholMgL": -0.01}, {"alcoholMgL": 2.01}, {"health": "unwell", "symptoms": " "}, {"checkerName": ""}],
    ids=str,
)
async def test_invalid_answer_is_rejected(phone, answers):
    with expect_rejection("validation_error"):
        await phone.save_roll_call(**answers)


@pytest.mark.parametrize(
    "answers",
    [
        {"alcoholMgL": 0.001},
        {"health": "unwell", "symptoms": "Cough"},
        {"sleepOk": False},
        {"detectorUsed": False},
    ],
    ids=str,
)
async def test_flagged_roll_call_needs_review(phone, manager_client, answers):
    await phone.save_roll_call()

    roll_call_id = await phone.save_roll_call(**answers)

    assert await list_roll_call_ids(manager_client, needsReview=True) == [roll_call_id]


@pytest.mark.parametrize("roll_call_type", ["pre", "post"])
async def test_positive_reading_sent_twice_mails_the_manager_once(
    phone, manager, deliver_mail, roll_call_type
):
    item = phone.build_roll_call_item(type=roll_call_type, alcoholMgL=0.1)

    await phone.send_item(item)
    await phone.send_item(item)

    assert [message["To"] for message in await deliver_mail()] == [manager.user.email]


@pytest.mark.usefixtures("manager")
async def test_zero_reading_sends_no_mail(phone, deliver_mail):
    await phone.save_roll_call(sleepOk=False)

    assert await deliver_mail() == []


async def test_manager_lists_the_roll_calls_of_the_company_newest_first(
    phone, other_driver_phone, other_company_phone, manager_client
):
    first_id = await phone.save_roll_call("06:00")
    second_id = await other_driver_phone.save_roll_call("07:00")
    await other_company_phone.save_roll_call("08:00")

    assert await list_roll_call_ids(manager_client) == [second_id, first_id]


async def test_driver_lists_only_their_own_roll_calls(client, driver, phone, other_driver_phone):
    roll_call_id = await phone.save_roll_call()
    await other_driver_phone.save_roll_call()
    client.headers.update(driver.auth_headers)

    assert await list_roll_call_ids(client) == [roll_call_id]


async def test_driver_cannot_read_a_roll_call_of_another_driver(client, driver, other_driver_phone):
    roll_call_id = await other_driver_phone.save_roll_call()

    response = await client.get(f"/roll-calls/{roll_call_id}", headers=driver.auth_headers)

    assert get_error(response) == (403, "forbidden")


async def test_list_by_shift_date_keeps_a_night_shift_together(phone, manager_client):
    await phone.work_shift(get_local_time("20:00", day=9), "03:00")
    unused_id = await phone.save_roll_call("19:00")
    await phone.work_shift("20:00", get_local_time("03:00", day=11))
    shift = await phone.fetch_shift()

    ids = await list_roll_call_ids(
        manager_client, startDate="2025-06-10", endDate="2025-06-10", byShiftDate=True
    )

    assert ids == [shift["postRollCallId"], shift["preRollCallId"], unused_id]
