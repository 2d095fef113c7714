import pytest

from tests.factories import update_record
from tests.phone import Phone, build_added_event, expect_rejection, generate_id, get_local_time

SHIFT_OPERATIONS = {
    "event.create": lambda phone, event_id: phone.record_event("refuel", "08:00"),
    "event.update": lambda phone, event_id: phone.send_operation("event.update", id=event_id, note="Gate 3"),
    "event.delete": lambda phone, event_id: phone.delete_event(event_id),
    "trackPoints.append": lambda phone, event_id: phone.record_track("07:00", 1),
    "rollCall.create": lambda phone, event_id: phone.save_roll_call(type="post", shiftId=phone.shift_id),
    "shift.update": lambda phone, event_id: phone.send_operation("shift.update", shiftId=phone.shift_id),
    "shift.close": lambda phone, event_id: phone.send_operation(
        "shift.close", shiftId=phone.shift_id, postRollCallId=generate_id()
    ),
    "shift.closeManually": lambda phone, event_id: phone.close_shift_manually("15:00"),
    "correction.create": lambda phone, event_id: phone.correct_shift(build_added_event("refuel", "08:00")),
}


@pytest.fixture(params=["other_driver", "manager", "other_manager"])
def other_phone(request, client, vehicle, inspection_item, other_driver_phone, other_company_phone, manager):
    phones = {
        "other_driver": other_driver_phone,
        "manager": Phone(client, manager, vehicle, inspection_item),
        "other_manager": other_company_phone,
    }
    return phones[request.param]


@pytest.mark.parametrize("kind", SHIFT_OPERATIONS)
async def test_only_its_driver_can_sync_to_a_shift(on_duty_phone, other_phone, kind):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00")
    other_phone.shift_id = on_duty_phone.shift_id

    with expect_rejection("forbidden"):
        await SHIFT_OPERATIONS[kind](other_phone, event_id)


async def test_record_cannot_name_a_vehicle_of_another_company(phone, other_company_phone):
    with expect_rejection("forbidden"):
        await phone.save_roll_call(vehicleId=other_company_phone.vehicle.id)


async def test_record_belongs_to_its_sender_whatever_the_payload_says(
    phone, driver, other_driver, manager_client
):
    roll_call_id = await phone.save_roll_call(driverId=other_driver.member.id)

    roll_call = (await manager_client.get(f"/roll-calls/{roll_call_id}")).json()
    assert roll_call["driverId"] == str(driver.member.id)


async def test_shift_begun_before_deactivation_is_accepted_to_its_end(session, phone, driver, manager_client):
    await update_record(session, driver.member, deactivated_at=get_local_time("10:00"))

    shift_id = await phone.work_shift("06:00", "15:00")

    report = (await manager_client.get(f"/reports/{shift_id}")).json()
    assert [roll_call["type"] for roll_call in report["rollCalls"]] == ["pre", "post"]


@pytest.mark.parametrize("save_record", [Phone.save_roll_call, Phone.save_inspection])
async def test_check_made_after_deactivation_is_rejected(session, phone, driver, save_record):
    await update_record(session, driver.member, deactivated_at=get_local_time("05:00"))

    with expect_rejection("member_deactivated"):
        await save_record(phone, "06:00")


async def test_shift_begun_after_the_company_was_deactivated_is_rejected(session, phone, company):
    checks = {"preRollCallId": await phone.save_roll_call(), "inspectionId": await phone.save_inspection()}
    await update_record(session, company, deactivated_at=get_local_time("06:30"))

    with expect_rejection("company_deactivated"):
        await phone.start_shift("07:00", **checks)
