from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, Literal

from haulbook.domain.shift_event import EventT, ShiftEventType, TimedEvent, list_active_events
from haulbook.domain.shift_totals import list_breaks
from haulbook.domain.time import TimeInterval, round_to_minutes, sum_overlap

LONG_WAIT_MINUTES = 30

ARRIVAL_TYPES = {ShiftEventType.ARRIVE_LOAD, ShiftEventType.ARRIVE_DELIVERY}
HANDLING_START_TYPES = {ShiftEventType.LOAD_START, ShiftEventType.DELIVERY_START}
HANDLING_END_TYPES = {ShiftEventType.LOAD_DONE, ShiftEventType.DELIVERY_DONE}
DEPARTURE_TYPES = {ShiftEventType.DEPART_LOAD, ShiftEventType.DEPART_DELIVERY}


@dataclass
class Stop(TimeInterval, Generic[EventT]):
    """A stop without a departure ends at its last event, because no later time is on record."""

    kind: Literal["load", "delivery"]
    arrival: EventT
    handling_started_at: datetime | None
    handling_ended_at: datetime | None
    departed_at: datetime | None
    # Breaks included. `None` when the arrival is the stop's only event.
    stop_minutes: int | None = None
    # Less breaks. `None` without a handling start, which is what splits waiting from handling.
    waiting_minutes: int | None = None
    handling_minutes: int | None = None


def _find_step_time(later_events: Sequence[TimedEvent], step_types: set[ShiftEventType]) -> datetime | None:
    """Search the events of one stop: up to its departure, or until the next arrival."""
    for event in later_events:
        if event.type in step_types:
            return event.at
        if event.type in ARRIVAL_TYPES or event.type in DEPARTURE_TYPES:
            break
    return None


def _compute_minutes_less_breaks(interval: TimeInterval, events: Sequence[TimedEvent]) -> int:
    return round_to_minutes(interval.duration - sum_overlap(interval, list_breaks(events, interval.end_at)))


def _build_stop(active_events: Sequence[EventT], arrival_index: int) -> Stop[EventT]:
    arrival, *later_events = active_events[arrival_index:]
    handling_started_at = _find_step_time(later_events, HANDLING_START_TYPES)
    handling_ended_at = _find_step_time(later_events, HANDLING_END_TYPES)
    departed_at = _find_step_time(later_events, DEPARTURE_TYPES)
    last_step_at = departed_at or handling_ended_at or handling_started_at

    stop = Stop(
        start_at=arrival.at,
        end_at=last_step_at or arrival.at,
        kind="load" if arrival.type == ShiftEventType.ARRIVE_LOAD else "delivery",
        arrival=arrival,
        handling_started_at=handling_started_at,
        handling_ended_at=handling_ended_at,
        departed_at=departed_at,
    )
    if last_step_at:
        stop.stop_minutes = round_to_minutes(stop.duration)
    if handling_started_at:
        waiting = TimeInterval(max(arrival.at, arrival.appointed_at or arrival.at), handling_started_at)
        handling = TimeInterval(handling_started_at, handling_ended_at or stop.end_at)
        stop.waiting_minutes = _compute_minutes_less_breaks(waiting, active_events)
        stop.handling_minutes = _compute_minutes_less_breaks(handling, active_events)
    return stop


def list_stops(events: Sequence[EventT]) -> list[Stop[EventT]]:
    active_events = list_active_events(events)
    return [
        _build_stop(active_events, index)
        for index, event in enumerate(active_events)
        if event.type in ARRIVAL_TYPES
    ]
