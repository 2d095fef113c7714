import pytest

from tests.phone import format_local_time, get_local_time
from tests.responses import get_error

REPAIR = {"state": "repaired", "note": "Replaced the hose"}


async def list_defects(manager_client, **params):
    return (await manager_client.get("/defects", params=params)).raise_for_status().json()["items"]


@pytest.fixture
async def defect(phone, manager_client):
    await phone.save_inspection("06:00", result="ng", note="Low")
    [defect] = await list_defects(manager_client)
    return defect


@pytest.fixture
def close_defect(manager_client, defect):
    return lambda body: manager_client.post(f"/defects/{defect['id']}/close", json=body)


async def test_ng_result_opens_a_defect_on_the_vehicle(defect, vehicle):
    assert (defect["state"], defect["vehicleId"], defect["label"]) == (
        "open",
        str(vehicle.id),
        "Brake fluid level",
    )


@pytest.mark.usefixtures("defect")
async def test_repeat_of_an_open_item_joins_its_defect(phone, manager_client):
    await phone.save_inspection("12:00", result="ng", note="Still low")

    [defect] = await list_defects(manager_client)
    assert [occurrence["note"] for occurrence in defect["occurrences"]] == ["Low", "Still low"]


@pytest.mark.usefixtures("defect")
async def test_earlier_occurrence_that_syncs_late_moves_the_opening_time(phone, manager_client):
    await phone.save_inspection("04:00", result="ng", note="Low")

    [defect] = await list_defects(manager_client)
    assert defect["openedAt"] == format_local_time("04:00")


async def test_same_item_on_another_vehicle_is_another_defect(defect, other_driver_phone, manager_client):
    await other_driver_phone.save_inspection(result="ng", note="Low")

    assert await list_defects(manager_client, vehicleId=defect["vehicleId"]) == [defect]
    assert len(await list_defects(manager_client)) == 2


@pytest.mark.parametrize("state", ["repaired", "noRepairNeeded"])
async def test_close_records_the_manager_and_the_note(close_defect, state):
    response = await close_defect({"state": state, "note": "Checked"})

    assert (
        response.json().items()
        >= {"state": state, "closeNote": "Checked", "closedByName": "Mika Tanaka"}.items()
    )


@pytest.mark.parametrize("fields", [{"note": " "}, {"state": "open"}], ids=str)
async def test_close_requires_a_note_and_an_outcome(close_defect, fields):
    assert get_error(await close_defect(REPAIR | fields)) == (422, "validation_error")


async def test_closed_defect_cannot_be_closed_again(close_defect):
    await close_defect(REPAIR)

    assert get_error(await close_defect(REPAIR)) == (409, "defect_closed")


@pytest.mark.usefixtures("clock_at_noon")
async def test_ng_after_a_repair_opens_a_new_defect(phone, close_defect, manager_client):
    await close_defect(REPAIR)

    await phone.save_inspection("13:00", result="ng", note="Low again")

    assert [defect["state"] for defect in await list_defects(manager_client)] == ["open", "repaired"]


async def test_state_filter_omits_a_repaired_defect(close_defect, manager_client):
    await close_defect(REPAIR)

    assert await list_defects(manager_client, state="open") == []


@pytest.mark.parametrize(
    ("date", "expected_count"), [("2025-06-09", 0), ("2025-06-10", 1), ("2025-06-12", 1), ("2025-06-13", 0)]
)
async def test_date_selects_the_defects_that_were_open_on_it(
    close_defect, manager_client, time_machine, date, expected_count
):
    time_machine.move_to(get_local_time("12:00", day=12).timestamp())
    await close_defect(REPAIR)

    assert len(await list_defects(manager_client, startDate=date, endDate=date)) == expected_count


async def test_list_omits_the_defects_of_another_company(other_company_phone, manager_client):
    await other_company_phone.save_inspection(result="ng", note="Low")

    assert await list_defects(manager_client, vehicleId=str(other_company_phone.vehicle.id)) == []
