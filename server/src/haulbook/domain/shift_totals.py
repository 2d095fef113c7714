from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from itertools import zip_longest
from typing import Protocol
from uuid import UUID

from haulbook.domain.shift_event import ShiftEventType, TimedEvent, find_event_time, list_active_events
from haulbook.domain.time import TimeInterval, round_to_minutes, sum_overlap


class ShiftState(StrEnum):
    OPEN = "open"
    ON_BREAK = "onBreak"
    CLOSED = "closed"


class ShiftBounds(Protocol):
    """The fields of a `Shift` that the rules read."""

    started_at: datetime
    post_roll_call_id: UUID | None

    @property
    def manual_ended_at(self) -> datetime | None: ...


@dataclass(frozen=True)
class ShiftProgress:
    state: ShiftState
    ended_at: datetime | None
    break_minutes: int


def is_post_roll_call_missing(state: ShiftState, post_roll_call_id: UUID | None) -> bool:
    return state == ShiftState.CLOSED and post_roll_call_id is None


def find_work_end(shift: ShiftBounds, events: Sequence[TimedEvent]) -> datetime | None:
    """Return when work ended, also while the shift still waits for its post-duty roll-call."""
    return find_event_time(events, ShiftEventType.END) or shift.manual_ended_at


def _list_break_events(events: Sequence[TimedEvent]) -> list[TimedEvent]:
    break_types = {ShiftEventType.BREAK_START, ShiftEventType.BREAK_END}
    return [event for event in list_active_events(events) if event.type in break_types]


def list_breaks(events: Sequence[TimedEvent], until: datetime) -> list[TimeInterval]:
    """An unfinished break lasts until `until`."""
    break_events = _list_break_events(events)
    return [
        TimeInterval(event.at, next_event.at if next_event else until)
        for event, next_event in zip_longest(break_events, break_events[1:])
        if event.type == ShiftEventType.BREAK_START
    ]


def derive_shift_progress(shift: ShiftBounds, events: Sequence[TimedEvent]) -> ShiftProgress:
    """Before End work, `break_minutes` counts finished breaks only."""
    work_end = find_work_end(shift, events)
    break_events = _list_break_events(events)
    until = work_end or (break_events[-1].at if break_events else shift.started_at)
    break_duration = sum_overlap(TimeInterval(shift.started_at, until), list_breaks(events, until))
    break_minutes = round_to_minutes(break_duration)

    if shift.post_roll_call_id or shift.manual_ended_at:
        return ShiftProgress(ShiftState.CLOSED, work_end, break_minutes)
    if break_events and break_events[-1].type == ShiftEventType.BREAK_START:
        return ShiftProgress(ShiftState.ON_BREAK, None, break_minutes)
    return ShiftProgress(ShiftState.OPEN, None, break_minutes)
