import pytest

from tests.factories import update_record
from tests.phone import expect_rejection, get_local_time


async def allow_retest(manager_client, roll_call_id):
    body = {"note": "Mouthwash", "retestAllowed": True}
    (await manager_client.post(f"/roll-calls/{roll_call_id}/review", json=body)).raise_for_status()


async def test_new_zero_reading_does_not_lift_the_block(phone):
    await phone.save_roll_call("05:00", alcoholMgL=0.001)

    with expect_rejection("alcohol_blocked"):
        await phone.start_shift("06:00")


async def test_evening_reading_blocks_the_next_morning(phone):
    await phone.save_roll_call(get_local_time("20:00", day=9), alcoholMgL=0.1)

    with expect_rejection("alcohol_blocked"):
        await phone.start_shift("07:59")


async def test_block_ends_after_12_hours_on_the_next_date(phone):
    await phone.save_roll_call(get_local_time("20:00", day=9), alcoholMgL=0.1)

    await phone.start_shift("08:00")

    assert (await phone.fetch_shift())["state"] == "open"


async def test_reading_does_not_block_an_earlier_start_that_syncs_late(phone):
    await phone.save_roll_call("18:00", alcoholMgL=0.1)

    await phone.start_shift("06:00")

    assert (await phone.fetch_shift())["state"] == "open"


async def test_review_without_a_retest_keeps_the_block(phone, manager_client):
    roll_call_id = await phone.save_roll_call("05:00", alcoholMgL=0.1)
    await manager_client.post(f"/roll-calls/{roll_call_id}/review", json={"note": "Sent home"})

    with expect_rejection("alcohol_blocked"):
        await phone.start_shift("06:00")


async def test_allowed_retest_lifts_the_block(phone, manager_client):
    await allow_retest(manager_client, await phone.save_roll_call("05:00", alcoholMgL=0.1))

    await phone.start_shift("06:00")

    assert (await phone.fetch_shift())["state"] == "open"


async def test_positive_reading_never_serves_a_start(phone, manager_client):
    roll_call_id = await phone.save_roll_call("05:00", alcoholMgL=0.1)
    await allow_retest(manager_client, roll_call_id)

    with expect_rejection("roll_call_required"):
        await phone.start_shift("06:00", preRollCallId=roll_call_id)


@pytest.mark.usefixtures("clock_at_noon")
async def test_reading_from_before_the_positive_one_is_no_retest(phone, manager_client):
    earlier_roll_call_id = await phone.save_roll_call("05:00")
    await allow_retest(manager_client, await phone.save_roll_call("05:30", alcoholMgL=0.1))

    with expect_rejection("roll_call_required"):
        await phone.start_shift("13:00", preRollCallId=earlier_roll_call_id)


@pytest.mark.usefixtures("clock_at_noon")
async def test_decision_after_the_start_accepts_the_earlier_reading(phone, manager_client):
    earlier_roll_call_id = await phone.save_roll_call("05:00")
    await allow_retest(manager_client, await phone.save_roll_call("05:30", alcoholMgL=0.1))

    await phone.start_shift("06:00", preRollCallId=earlier_roll_call_id)

    assert (await phone.fetch_shift())["state"] == "open"


async def test_block_lasts_to_midnight_in_the_current_zone_of_the_company(session, company, phone):
    await update_record(session, company, previous_time_zones=["UTC"])
    await phone.save_roll_call("05:00", alcoholMgL=0.1)

    with expect_rejection("alcohol_blocked"):
        await phone.start_shift("18:00", timeZone="UTC")
