from datetime import timedelta

import pytest
from sqlmodel import select

from haulbook.clock import get_current_time
from haulbook.defects.models import Defect, DefectState
from tests.audit.months import (
    audit_confirmed_month,
    confirm_roll_calls,
    fetch_findings,
    work_with_breaks,
    work_with_odometer,
)
from tests.factories import update_record
from tests.phone import get_local_time


async def inject_hour_violations(phone, monthly_limit_phone):
    """Return the id of the shift that each kind of finding must open."""
    ids = {
        "dutySpan": await work_with_breaks(phone, "06:00", "20:00", day=1),
        "maxDutySpan": await work_with_breaks(phone, "06:00", "22:00", day=3),
        "continuousDriving": await phone.work_shift(get_local_time("06:00", 5), get_local_time("11:00", 5)),
    }
    await work_with_breaks(phone, "19:00", "22:00", day=6)
    ids["targetRest"] = await work_with_breaks(phone, "08:00", "09:00", day=7)
    await work_with_breaks(phone, "19:00", "22:00", day=8)
    ids["minRest"] = await work_with_breaks(phone, "06:00", "07:00", day=9)
    for day in range(1, 23):
        ids["monthlyDutySpan"] = await work_with_breaks(monthly_limit_phone, "06:00", "19:00", day)
    return ids


async def inject_record_violations(phone):
    """Return the id of the record that each kind of finding must open."""
    ids = {"missingPostRollCall": await phone.start_shift("06:00")}
    await phone.close_shift_manually("07:00")
    ids["odometerBackwards"] = await work_with_odometer(phone, 1000, 900, day=11)
    ids["odometerGap"] = await work_with_odometer(phone, 950, 1000, day=12)
    ids["unreviewedRollCall"] = await phone.save_roll_call(get_local_time("06:00", 13), sleepOk=False)
    await phone.save_inspection(get_local_time("05:00", 14), result="ng", note="Low")
    ids["openDefect"] = await work_with_breaks(phone, "06:00", "07:00", day=14)
    return ids


async def test_month_with_one_violation_of_each_kind_yields_exactly_those_findings(
    phone, other_driver_phone, manager_client
):
    expected_ids = await inject_hour_violations(phone, other_driver_phone) | await inject_record_violations(
        phone
    )
    expected_ids["unclosedShift"] = await other_driver_phone.start_shift(get_local_time("06:00", 30))
    await confirm_roll_calls(manager_client)
    expected_ids["unconfirmedRollCalls"] = [await phone.save_roll_call(get_local_time("06:00", 20))]

    findings = await fetch_findings(manager_client)

    ids = {
        item["kind"]: item.get("shiftId") or item.get("rollCallId") or item["rollCallIds"]
        for item in findings
    }
    assert (ids, len(findings)) == (expected_ids, 13)


async def test_clean_month_yields_no_findings(phone, other_driver_phone, manager_client):
    for day in [1, 2, 30]:
        await work_with_breaks(phone, "06:00", "17:00", day)
    await work_with_odometer(other_driver_phone, 1000, 1100, day=1)
    await work_with_odometer(other_driver_phone, 1100, 1200, day=2)

    assert await audit_confirmed_month(manager_client) == []


async def test_findings_are_in_date_order(phone, manager_client):
    await phone.save_roll_call(get_local_time("06:00", day=20))
    await phone.start_shift(get_local_time("06:00", day=5))

    dates = [finding["date"] for finding in await fetch_findings(manager_client)]

    assert dates == ["2025-06-05", "2025-06-05", "2025-06-20"]


async def test_other_months_and_companies_yield_no_findings(phone, other_company_phone, manager_client):
    await phone.work_shift(get_local_time("01:00", day=0), get_local_time("23:00", day=0))
    await phone.start_shift(get_local_time("06:00", day=31))
    await other_company_phone.start_shift()

    assert await fetch_findings(manager_client) == []


async def test_reviewed_flag_is_no_finding(phone, manager_client):
    roll_call_id = await phone.save_roll_call(sleepOk=False)

    await manager_client.post(f"/roll-calls/{roll_call_id}/review", json={})

    assert await audit_confirmed_month(manager_client) == []


@pytest.mark.parametrize(("repair_time", "expected_kinds"), [("05:30", []), ("06:30", ["openDefect"])])
async def test_defect_counts_only_if_it_was_open_at_the_start(
    session, phone, manager_client, repair_time, expected_kinds
):
    await phone.save_inspection("05:00", result="ng", note="Low")
    defect = (await session.exec(select(Defect))).one()
    await update_record(session, defect, state=DefectState.REPAIRED, closed_at=get_local_time(repair_time))

    await phone.work_shift("06:00", "07:00")

    assert await audit_confirmed_month(manager_client) == expected_kinds


async def test_defect_stays_acknowledged_after_its_item_is_renamed(phone, manager_client):
    await phone.save_inspection("05:00", label="Brakes", result="ng", note="Low")
    await phone.start_shift("06:00", acknowledgedDefects=["Brakes"])

    await phone.save_inspection("12:00", label="Brake fluid", result="ng", note="Still low")

    [finding] = [item for item in await fetch_findings(manager_client) if item["kind"] == "openDefect"]
    assert finding["acknowledged"] is True


@pytest.mark.parametrize(
    ("start_km", "expected_kinds"), [(1101, []), (1102, ["odometerGap"]), (1098, ["odometerGap"]), (None, [])]
)
async def test_odometer_gap_is_over_1_km_from_the_previous_shift_of_any_month(
    phone, manager_client, start_km, expected_kinds
):
    await work_with_odometer(phone, 1000, 1100, day=-40)

    await work_with_odometer(phone, start_km, 1200, day=1)

    assert await audit_confirmed_month(manager_client) == expected_kinds


async def test_shift_without_readings_explains_an_odometer_difference(phone, manager_client):
    await work_with_odometer(phone, 1000, 1100, day=1)
    await work_with_odometer(phone, None, None, day=2)

    await work_with_odometer(phone, 1200, 1300, day=3)

    assert await audit_confirmed_month(manager_client) == []


@pytest.mark.parametrize(("open_hours", "expected_listed"), [(15.9, False), (16.1, True)])
async def test_unclosed_shift_is_a_finding_after_16_hours(phone, manager_client, open_hours, expected_listed):
    await phone.start_shift(get_current_time() - timedelta(hours=open_hours))
    month = (await phone.fetch_shift())["date"][:7]

    findings = await fetch_findings(manager_client, month)

    assert any(finding["kind"] == "unclosedShift" for finding in findings) is expected_listed
