import pytest

from haulbook.companies.hour_limits import HourLimits
from tests.audit.months import audit_confirmed_month, confirm_roll_calls, fetch_findings, work_with_breaks
from tests.factories import update_record
from tests.phone import get_local_time


async def update_limits(session, company, **limits):
    await update_record(session, company, hour_limits=company.hour_limits.model_copy(update=limits))


@pytest.mark.parametrize(
    ("end_time", "expected_kinds"),
    [("19:00", []), ("19:01", ["dutySpan"]), ("21:00", ["dutySpan"]), ("21:01", ["maxDutySpan"])],
)
async def test_duty_span_at_13_and_15_hours(phone, manager_client, end_time, expected_kinds):
    await work_with_breaks(phone, "06:00", end_time)

    assert await audit_confirmed_month(manager_client) == expected_kinds


@pytest.mark.parametrize(
    ("start_time", "expected_kinds"),
    [("07:00", []), ("06:59", ["targetRest"]), ("05:00", ["targetRest"]), ("04:59", ["minRest"])],
)
async def test_rest_since_the_previous_month_at_11_and_9_hours(
    phone, manager_client, start_time, expected_kinds
):
    await work_with_breaks(phone, "18:00", "20:00", day=0)

    await work_with_breaks(phone, start_time, "08:00", day=1)

    assert await audit_confirmed_month(manager_client) == expected_kinds


@pytest.mark.parametrize(("end_time", "expected_kinds"), [("10:00", []), ("10:01", ["continuousDriving"])])
async def test_continuous_driving_at_4_hours(phone, manager_client, end_time, expected_kinds):
    await phone.work_shift("06:00", end_time)

    assert await audit_confirmed_month(manager_client) == expected_kinds


@pytest.mark.parametrize(("end_time", "expected_kinds"), [("08:00", []), ("08:01", ["monthlyDutySpan"])])
async def test_monthly_duty_span_at_the_limit_of_the_company(
    session, company, phone, manager_client, end_time, expected_kinds
):
    await update_limits(session, company, monthly_duty_span_minutes=240)
    await work_with_breaks(phone, "06:00", "08:00", day=0)
    await work_with_breaks(phone, "06:00", "08:00", day=1)

    await work_with_breaks(phone, "06:00", end_time, day=30)

    assert await audit_confirmed_month(manager_client) == expected_kinds


async def test_earlier_start_in_the_next_month_counts_toward_the_last_day(phone, manager_client):
    await work_with_breaks(phone, "08:00", "20:00", day=30)
    await work_with_breaks(phone, "06:00", "09:00", day=31)
    await confirm_roll_calls(manager_client)

    [finding] = await fetch_findings(manager_client)

    assert (finding["kind"], finding["actualMinutes"], finding["limitMinutes"]) == ("dutySpan", 840, 780)


async def test_limits_that_are_turned_off_yield_no_findings(session, company, phone, manager_client):
    await update_limits(session, company, **dict.fromkeys(HourLimits.model_fields))
    await phone.work_shift(get_local_time("06:00", day=1), get_local_time("22:00", day=20))

    await work_with_breaks(phone, "01:00", "02:00", day=21)

    assert await audit_confirmed_month(manager_client) == []
