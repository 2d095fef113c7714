from collections.abc import Sequence
from datetime import datetime

from haulbook.domain.shift_event import ShiftEventType, TimedEvent, list_active_events
from haulbook.errors import ErrorCode

TYPES_ALLOWED_ON_BREAK = {ShiftEventType.BREAK_END, ShiftEventType.REFUEL, ShiftEventType.INCIDENT}


def _find_transition_error(event_type: ShiftEventType, *, is_on_break: bool) -> ErrorCode | None:
    if not is_on_break:
        return ErrorCode.BREAK_NOT_STARTED if event_type == ShiftEventType.BREAK_END else None
    if event_type == ShiftEventType.BREAK_START:
        return ErrorCode.OVERLAPPING_BREAKS
    return None if event_type in TYPES_ALLOWED_ON_BREAK else ErrorCode.EVENT_DURING_BREAK


def find_event_order_error(started_at: datetime, events: Sequence[TimedEvent]) -> ErrorCode | None:
    """Return the first rule that the undeleted events violate in time order."""
    is_on_break = False
    previous_type: ShiftEventType | None = None

    for event in list_active_events(events):
        is_late_start = event.type == ShiftEventType.START and previous_type is not None
        if event.at < started_at or is_late_start or previous_type == ShiftEventType.END:
            return ErrorCode.EVENT_OUTSIDE_SHIFT
        if transition_error := _find_transition_error(event.type, is_on_break=is_on_break):
            return transition_error

        if event.type == ShiftEventType.BREAK_START:
            is_on_break = True
        if event.type == ShiftEventType.BREAK_END:
            is_on_break = False
        previous_type = event.type
    return None
