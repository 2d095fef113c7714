from tests.phone import (
    TIME_ZONE,
    build_added_event,
    build_item,
    build_location_change,
    build_time_change,
    build_track,
    generate_id,
    get_local_time,
)


def build_working_day(phone, photo_key):
    """Return one shift's queue, with every kind of item."""
    shift_id = phone.shift_id = generate_id()
    pre_id, post_id, inspection_id, arrival_id, incident_id = (generate_id() for _ in range(5))
    item_id, vehicle_id = phone.inspection_item.id, phone.vehicle.id
    start_at, noon = get_local_time("06:00"), get_local_time("12:00")
    ng_result = {"itemId": item_id, "label": "Brakes", "result": "ng", "note": "Low", "photoKey": None}
    changes = [
        build_time_change(arrival_id, "07:05"),
        build_location_change(arrival_id, "Pier 4"),
        build_added_event("refuel", "10:00", note="Receipt", fuelLitres=20),
    ]
    return [
        phone.build_roll_call_item(id=pre_id, method="other", methodDetail="Video", instructions="Rain"),
        build_item(
            "inspection.create", id=inspection_id, vehicleId=vehicle_id, at=start_at, results=[ng_result]
        ),
        build_item(
            "shift.start",
            id=shift_id,
            vehicleId=vehicle_id,
            startedAt=start_at,
            timeZone=TIME_ZONE,
            preRollCallId=pre_id,
            inspectionId=inspection_id,
            startOdometerKm=1000,
            acknowledgedDefects=["Brakes"],
        ),
        phone.build_event_item("start", "06:00", lat=35.58, lon=139.74, accuracyM=8, address="Depot"),
        build_item("inspection.attachPhoto", inspectionId=inspection_id, itemId=item_id, photoKey=photo_key),
        phone.build_points_item([point | {"speedKmh": 60} for point in build_track("06:10", 2)]),
        phone.build_event_item("arriveLoad", "07:00", id=arrival_id, customer="Kawasaki Steel"),
        build_item("event.update", id=arrival_id, appointedAt=start_at, cargo="Coil", weightKg=4000),
        phone.build_event_item("loadStart", "08:00"),
        phone.build_event_item("incident", "09:00", id=incident_id, note="Flat tyre"),
        build_item("event.delete", id=incident_id, deleteReason="Wrong button"),
        build_item("correction.create", shiftId=shift_id, reason="Forgot", correctedAt=noon, changes=changes),
        build_item("shift.update", shiftId=shift_id, locationRestricted=True, startOdometerKm=1001),
        build_item("shift.closeManually", shiftId=shift_id, endedAt=noon, reason="Forgot", closedAt=noon),
        phone.build_event_item("end", "15:00"),
        phone.build_roll_call_item("15:00", id=post_id, type="post", shiftId=shift_id, dutyReport="Fog"),
        build_item("shift.close", shiftId=shift_id, postRollCallId=post_id, endOdometerKm=1003),
    ]
