"""Plans a driver's finished shifts of the last six weeks."""

from datetime import datetime, timedelta
from random import Random

from dev.server.demo.company import TIME_ZONE, Driver, DriverSession
from dev.server.demo.scenarios import Scenario
from dev.server.demo.shift_recorder import ShiftRecorder
from dev.server.demo.shift_script import ShiftScript

HISTORY_DAY_COUNT = 42
# The longest demo shift plus the rest that follows it.
MIN_START_INTERVAL = timedelta(hours=25)


def plan_past_shifts(
    session: DriverSession, next_start_at: datetime, scenarios: dict[tuple[Driver, int], Scenario]
) -> list[ShiftScript]:
    """Return the executed scripts, oldest first. The driver is rested by `next_start_at`."""
    random = Random(session.driver.name)
    start_times = _list_start_times(session.driver, next_start_at - MIN_START_INTERVAL)
    odometer_km = random.randrange(60_000, 320_000)

    scripts = []
    for index, start_time in enumerate(start_times, start=1):
        scenario = scenarios.get((session.driver, len(start_times) - index), Scenario())
        started_at = start_time + timedelta(seconds=random.randint(-600, 900))
        recorder = ShiftRecorder(session, started_at, odometer_km + scenario.odometer_gap_km)
        script = ShiftScript(recorder, scenario, random)
        script.record_shift()
        scripts.append(script)
        odometer_km = recorder.odometer_km
    return scripts


def _list_start_times(driver: Driver, until: datetime) -> list[datetime]:
    last_date = until.astimezone(TIME_ZONE).date()
    dates = [last_date - timedelta(days=age) for age in reversed(range(HISTORY_DAY_COUNT))]
    start_times = [datetime.combine(date, driver.start_time, TIME_ZONE) for date in dates]
    return [at for at in start_times if at.weekday() in driver.workdays and at <= until]
