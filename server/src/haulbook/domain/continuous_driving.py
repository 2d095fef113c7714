from collections.abc import Sequence
from datetime import timedelta

from haulbook.domain.shift_event import TimedEvent
from haulbook.domain.shift_totals import list_breaks
from haulbook.domain.stops import list_stops
from haulbook.domain.time import TimeInterval, round_to_minutes

MIN_INTERRUPTION = timedelta(minutes=10)
RESET_INTERRUPTION = timedelta(minutes=30)


def _list_travel_intervals(work: TimeInterval, events: Sequence[TimedEvent]) -> list[TimeInterval]:
    """Travel is time on duty that is neither a break nor at a stop."""
    interruptions = [*list_breaks(events, work.end_at), *list_stops(events)]
    intervals = []
    start_at = work.start_at
    for interruption in sorted(interruptions, key=lambda interval: interval.start_at):
        intervals.append(TimeInterval(start_at, min(interruption.start_at, work.end_at)))
        start_at = max(start_at, interruption.end_at)
    intervals.append(TimeInterval(start_at, work.end_at))
    return [interval for interval in intervals if interval.duration]


def compute_max_continuous_driving_minutes(work: TimeInterval, events: Sequence[TimedEvent]) -> int:
    """Interruptions of 10 minutes or more accumulate, and reset the count when they total 30 minutes."""
    driving = max_driving = total_interruption = timedelta()
    previous_end_at = None

    for interval in _list_travel_intervals(work, events):
        interruption = interval.start_at - (previous_end_at or interval.start_at)
        if interruption >= MIN_INTERRUPTION:
            total_interruption += interruption
        if total_interruption >= RESET_INTERRUPTION:
            driving = total_interruption = timedelta()

        driving += interval.duration
        max_driving = max(max_driving, driving)
        previous_end_at = interval.end_at
    return round_to_minutes(max_driving)
