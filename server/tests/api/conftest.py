from dataclasses import dataclass
from datetime import timedelta

import pytest

from haulbook.clock import get_current_time
from tests.media.photos import create_photo


@dataclass(frozen=True)
class SeededRecords:
    # Keyed by the names of the API's path parameters.
    ids: dict[str, str]
    time_in_shift: str


@pytest.fixture
async def records(client, manager, driver, phone):
    """One record of each kind in `company`, around an open shift of `driver`."""
    started_at = get_current_time() - timedelta(hours=2)
    photo_key = await create_photo(client, driver)
    roll_call_id = await phone.save_roll_call(started_at, sleepOk=False)
    inspection_id = await phone.save_inspection(started_at, result="ng", note="Leaking", photoKey=photo_key)
    await phone.start_shift(started_at, preRollCallId=roll_call_id, inspectionId=inspection_id)
    await phone.record_track(started_at, distance_km=5)
    event_id = await phone.record_event("arriveLoad", started_at + timedelta(minutes=10))
    [defect] = (await client.get("/defects", headers=manager.auth_headers)).json()["items"]

    ids = {
        "member_id": str(driver.member.id),
        "vehicle_id": str(phone.vehicle.id),
        "item_id": str(phone.inspection_item.id),
        "photo_key": photo_key,
        "roll_call_id": roll_call_id,
        "inspection_id": inspection_id,
        "shift_id": phone.shift_id,
        "event_id": event_id,
        "defect_id": defect["id"],
    }
    return SeededRecords(ids, (started_at + timedelta(hours=1)).isoformat())
