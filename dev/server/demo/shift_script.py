"""Simulates a driver's working day on a `ShiftRecorder`."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from uuid import UUID

from dev.server.demo.company import TIME_ZONE
from dev.server.demo.scenarios import Scenario
from dev.server.demo.shift_recorder import ShiftRecorder
from dev.server.town.sites import CONSIGNEES, DEPOT, FUEL_STATION, REST_AREAS, SHIPPERS, Site
from haulbook.domain.time import get_calendar_date, get_start_of_date

CHECKS_DURATION = timedelta(minutes=12)
INSTRUCTIONS = [None, None, "Strong wind on the bridges. Keep your speed down.", "Watch for school children."]


def get_start_of_day(at: datetime) -> datetime:
    return get_start_of_date(get_calendar_date(at, TIME_ZONE.key), TIME_ZONE.key)


@dataclass
class ShiftScript:
    recorder: ShiftRecorder
    scenario: Scenario
    random: Random

    def record_shift(self) -> None:
        shipper = self.random.choice(SHIPPERS)
        consignees = self.random.sample(CONSIGNEES, self.scenario.delivery_count or self.random.randint(3, 4))

        self._start_work()
        self._load_cargo(shipper)
        for index, consignee in enumerate(consignees):
            if index == len(consignees) // 2:
                self._take_break()
            self._deliver_cargo(consignee)
        if self.scenario.incident_note:
            self.recorder.advance_clock(2)
            self.recorder.record_event("incident", note=self.scenario.incident_note)
        self._refuel_vehicle()
        self._end_work()

    def _start_work(self) -> None:
        recorder, ng_result = self.recorder, self.scenario.ng_result
        # Checks made before midnight would not serve a start after it.
        recorder.at = max(recorder.started_at - CHECKS_DURATION, get_start_of_day(recorder.started_at))
        answers = {"instructions": self.random.choice(INSTRUCTIONS), **self.scenario.pre_duty_answers}
        roll_call_id = recorder.record_roll_call("pre", **answers)
        recorder.at += (recorder.started_at - recorder.at) * 0.75
        inspection_id = self._inspect_vehicle()

        recorder.at = recorder.started_at
        shift = {
            "id": recorder.shift_id,
            "vehicleId": recorder.session.vehicle_id,
            "startedAt": recorder.at,
            "timeZone": TIME_ZONE.key,
            "preRollCallId": roll_call_id,
            "inspectionId": inspection_id,
            "startOdometerKm": recorder.odometer_km,
            "acknowledgedDefects": [ng_result.label] if ng_result else [],
        }
        recorder.record_item("shift.start", shift)
        if self.scenario.is_location_denied:
            recorder.is_location_denied = True
            recorder.record_item("shift.update", {"shiftId": recorder.shift_id, "locationRestricted": True})
        recorder.record_event("start")
        recorder.advance_clock(self.random.uniform(3, 9))

    def _inspect_vehicle(self) -> UUID:
        session = self.recorder.session
        results_by_label = {
            item["label"]: {"itemId": item["id"], "label": item["label"], "result": "ok"}
            for item in session.inspection_items
        }
        if ng_result := self.scenario.ng_result:
            results_by_label[ng_result.label].update(
                result="ng", note=ng_result.note, photoKey=ng_result.photo_key
            )
        fields = {"vehicleId": session.vehicle_id, "results": list(results_by_label.values())}
        return self.recorder.record_entity("inspection.create", fields)

    def _load_cargo(self, shipper: Site) -> None:
        recorder = self.recorder
        recorder.drive_to(shipper)
        details = {
            "customer": shipper.name,
            "cargo": shipper.cargo,
            "weightKg": self.random.randrange(1200, 2000, 50),
        }
        next_quarter_hour = recorder.at.replace(second=0, microsecond=0) + timedelta(
            minutes=15 - recorder.at.minute % 15
        )
        recorder.record_event("arriveLoad", appointedAt=next_quarter_hour, **details)

        if self.scenario.has_wrong_tap:
            recorder.advance_clock(1)
            event_id = recorder.record_event("arriveDelivery")
            recorder.record_item("event.delete", {"id": event_id, "deleteReason": "Tapped the wrong button"})

        recorder.advance_clock(80 if self.scenario.has_long_wait else self.random.uniform(15, 25))
        recorder.record_event("loadStart")
        self._finish_stop("loadDone", "departLoad", note=f"{self.random.randint(4, 12)} pallets")

    def _deliver_cargo(self, consignee: Site) -> None:
        self.recorder.drive_to(consignee)
        self.recorder.record_event("arriveDelivery", customer=consignee.name)
        self._finish_stop("deliveryDone", "departDelivery")

    def _finish_stop(self, done_type: str, departure_type: str, note: str | None = None) -> None:
        self.recorder.advance_clock(self.random.uniform(*self.scenario.handling_minutes))
        self.recorder.record_event(done_type, note=note)
        self.recorder.advance_clock(self.random.uniform(2, 6))
        self.recorder.record_event(departure_type)

    def _take_break(self) -> None:
        recorder = self.recorder
        recorder.drive_to(min(REST_AREAS, key=lambda site: site.position.distance(recorder.site.position)))
        break_minutes = self.random.randint(50, 70)
        if self.scenario.has_corrected_break:
            self._add_missed_break(break_minutes)
            return
        recorder.record_event("breakStart")
        recorder.advance_clock(break_minutes)
        recorder.record_event("breakEnd")

    def _add_missed_break(self, break_minutes: int) -> None:
        recorder = self.recorder
        break_start_at = recorder.at
        recorder.advance_clock(break_minutes)
        changes = [
            {"kind": "addEvent", "id": recorder.generate_id(), "eventId": recorder.generate_id(), **event}
            for event in (
                {"type": "breakStart", "at": break_start_at},
                {"type": "breakEnd", "at": recorder.at},
            )
        ]
        correction = {"reason": "Forgot to tap at lunch", "correctedAt": recorder.at, "changes": changes}
        recorder.record_item("correction.create", {"shiftId": recorder.shift_id, **correction})

    def _refuel_vehicle(self) -> None:
        recorder = self.recorder
        recorder.drive_to(FUEL_STATION)
        recorder.advance_clock(8)
        fuel_litres = recorder.distance_km / recorder.session.driver.km_per_litre
        recorder.record_event("refuel", fuelLitres=round(fuel_litres, 1))

    def _end_work(self) -> None:
        recorder = self.recorder
        recorder.drive_to(DEPOT)
        recorder.advance_clock(self.random.uniform(5, 15))
        odometer = {"shiftId": recorder.shift_id, "endOdometerKm": recorder.odometer_km}

        if self.scenario.has_manual_close:
            close = {"shiftId": recorder.shift_id, "endedAt": recorder.at, "reason": "Forgot to tap End work"}
            recorder.advance_clock(180)
            recorder.record_item("shift.closeManually", {**close, "closedAt": recorder.at})
            recorder.record_item("shift.update", odometer)
            return

        recorder.record_event("end")
        recorder.advance_clock(4)
        answers = {"dutyReport": "Nothing to report.", **self.scenario.post_duty_answers}
        roll_call_id = recorder.record_roll_call("post", shiftId=recorder.shift_id, **answers)
        recorder.record_item("shift.close", {**odometer, "postRollCallId": roll_call_id})
