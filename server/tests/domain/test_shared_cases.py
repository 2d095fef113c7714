"""Runs the cases in `tests/cases`, which the app's tests run too."""

import json
from datetime import date, datetime
from pathlib import Path
from types import SimpleNamespace
from uuid import uuid4

import pytest
from pydantic.alias_generators import to_snake

from haulbook.domain.alcohol_block import blocks_start
from haulbook.domain.continuous_driving import compute_max_continuous_driving_minutes
from haulbook.domain.duty_span import DutyTimes, list_duties
from haulbook.domain.event_deletion import list_events_to_delete
from haulbook.domain.event_order import find_event_order_error
from haulbook.domain.route import RoutePoint, build_route
from haulbook.domain.shift_totals import ShiftProgress, derive_shift_progress
from haulbook.domain.stops import list_stops
from haulbook.domain.time import TimeInterval
from haulbook.shifts.models import ShiftEvent

CASES_DIRECTORY = Path(__file__).parents[1] / "cases"


def parse_value(key, value):
    if value and (key == "at" or key.endswith("At")):
        return datetime.fromisoformat(value)
    return date.fromisoformat(value) if key == "date" else value


def parse_object(fields):
    return {to_snake(key): parse_value(key, value) for key, value in fields.items()}


def parametrize_cases(rule_name):
    cases = json.loads((CASES_DIRECTORY / f"{rule_name}.json").read_bytes(), object_hook=parse_object)
    return pytest.mark.parametrize("case", cases, ids=lambda case: case["name"])


def build_events(case):
    return [ShiftEvent(id=uuid4(), **fields) for fields in case["events"]]


def pick_fields(record, *names):
    return {name: getattr(record, name) for name in names}


@parametrize_cases("alcohol_block")
def test_alcohol_block(case):
    readings = [SimpleNamespace(**fields) for fields in case["roll_calls"]]

    is_blocked = any(blocks_start(reading, case["at"], case["time_zone"]) for reading in readings)

    assert is_blocked == case["expected_blocked"]


@parametrize_cases("continuous_driving")
def test_continuous_driving(case):
    events = build_events(case)
    work = TimeInterval(case["started_at"], events[-1].at)

    assert compute_max_continuous_driving_minutes(work, events) == case["expected_max_minutes"]


@parametrize_cases("duty_span")
def test_duty_span(case):
    duties = list_duties(DutyTimes(shift_id=uuid4(), **times) for times in case["shifts"])

    fields = ["span_minutes", "daily_span_minutes", "rest_before_minutes"]
    assert [pick_fields(duty, *fields) for duty in duties] == case["expected"]


@parametrize_cases("event_deletion")
def test_event_deletion(case):
    events = build_events(case)
    is_shift_closed = case["state"] == "closed"

    deleted_events = list_events_to_delete(
        events, events[case["event_index"]], is_shift_closed=is_shift_closed
    )

    assert deleted_events == [events[index] for index in case["expected_indexes"]]


@parametrize_cases("event_order")
def test_event_order(case):
    assert find_event_order_error(case["started_at"], build_events(case)) == case["expected"]


@parametrize_cases("route")
def test_route(case):
    route = build_route([RoutePoint(**point) for point in case["points"]])

    assert len(route.points) == case["expected"]["point_count"]
    assert route.distance_km == pytest.approx(case["expected"]["distance_km"], abs=0.005)
    assert route.has_gap == case["expected"]["has_gap"]


@parametrize_cases("shift_progress")
def test_shift_progress(case):
    shift = SimpleNamespace(**case, post_roll_call_id=uuid4() if case["has_post_roll_call"] else None)

    assert derive_shift_progress(shift, build_events(case)) == ShiftProgress(**case["expected"])


@parametrize_cases("stops")
def test_stops(case):
    stops = list_stops(build_events(case))

    fields = ["kind", "stop_minutes", "waiting_minutes", "handling_minutes"]
    assert [pick_fields(stop, *fields) for stop in stops] == case["expected"]
