import codecs
from zoneinfo import ZoneInfo

import anyio
import pytest
from sqlmodel import select

from haulbook.companies.models import Language
from haulbook.domain.shift_event import ShiftEventType
from haulbook.exports.csv_format import CsvFormat
from haulbook.exports.events import EVENT_TYPE_LABELS
from haulbook.exports.router import DATASETS
from haulbook.exports.streaming import stream_csv
from haulbook.shifts.models import Shift
from tests.exports.csv_files import fetch_csv_rows, set_records_per_page
from tests.factories import update_record
from tests.phone import build_time_change, get_local_time


@pytest.mark.parametrize("dataset", DATASETS)
async def test_csv_omits_the_records_of_another_company(other_company_phone, manager_client, dataset):
    await other_company_phone.start_shift()
    await other_company_phone.record_event("arriveLoad", "07:00")

    assert await fetch_csv_rows(manager_client, dataset) == []


@pytest.mark.parametrize("dataset", DATASETS)
async def test_driver_exports_only_their_own_records(client, driver, phone, other_driver_phone, dataset):
    for each_phone in [phone, other_driver_phone]:
        await each_phone.start_shift()
        await each_phone.record_event("arriveLoad", "07:00")
    client.headers.update(driver.auth_headers)

    assert {row["Driver"] for row in await fetch_csv_rows(client, dataset)} == {"Ken Sato"}


async def test_csv_has_the_byte_order_mark_and_line_ends_that_excel_expects(manager_client):
    response = await manager_client.get("/exports/shifts.csv")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert response.content.startswith(codecs.BOM_UTF8 + b"Date,")
    assert response.content.endswith(b"\r\n")


async def test_csv_is_in_the_language_of_the_company(session, company, on_duty_phone, manager_client):
    await update_record(session, company, language=Language.JA)

    [row] = await fetch_csv_rows(manager_client, "events")

    assert (row["記録"], row["削除済み"]) == ("業務開始", "いいえ")


def test_each_event_type_has_a_label():
    assert set(EVENT_TYPE_LABELS) == set(ShiftEventType)


@pytest.mark.parametrize("note", ["=1+1", "+1", "-1", "@SUM(A1)"])
async def test_user_text_that_starts_a_formula_is_escaped(on_duty_phone, manager_client, note):
    await on_duty_phone.record_event("incident", "07:00", note=note)

    assert (await fetch_csv_rows(manager_client, "events"))[1]["Note"] == f"'{note}"


async def test_negative_number_is_not_escaped(on_duty_phone, manager_client):
    await on_duty_phone.record_event("incident", "07:00", lat=-33.9, lon=151.2)

    assert (await fetch_csv_rows(manager_client, "events"))[1]["Latitude"] == "-33.9"


async def test_text_with_separators_stays_in_its_cell(on_duty_phone, manager_client):
    note = 'Gate "3", then\nthe 倉庫'
    await on_duty_phone.record_event("incident", "07:00", note=note)

    assert (await fetch_csv_rows(manager_client, "events"))[1]["Note"] == note


async def test_rows_continue_across_pages_oldest_first(phone, manager_client, monkeypatch):
    set_records_per_page(monkeypatch, "roll-calls", 2)
    await phone.send_batch(
        [phone.build_roll_call_item(get_local_time("06:00", day)) for day in range(7, 0, -1)]
    )

    rows = await fetch_csv_rows(manager_client, "roll-calls", startDate="2025-06-02", endDate="2025-06-06")

    assert [row["Date"] for row in rows] == [f"2025-06-0{day}" for day in range(2, 7)]


async def test_aborted_download_finishes_its_query_and_returns_the_connection(
    on_duty_phone, session_factory, engine
):
    chunks = stream_csv(
        session_factory, DATASETS["shifts"], select(Shift), CsvFormat(Language.EN, ZoneInfo("UTC"))
    )
    await anext(chunks)

    with anyio.CancelScope() as scope:
        scope.cancel()
        page = await anext(chunks)

    assert on_duty_phone.shift_id in page.decode()
    assert engine.pool.checkedout() == 0


async def test_shift_row_has_payroll_figures_in_company_time(phone, manager_client):
    await phone.start_shift("22:00", preRollCallId=await phone.save_roll_call("21:50"))
    await phone.record_break("23:00", "23:45")
    await phone.end_shift(get_local_time("05:00", day=11))

    [row] = await fetch_csv_rows(manager_client, "shifts")

    expected = {
        "Date": "2025-06-10",
        "Start": "2025-06-10 22:00:00",
        "End": "2025-06-11 05:00:00",
        "Break (min)": "45",
        "Driving (min)": "375",
        "Duty span (min)": "430",
    }
    assert row.items() >= expected.items()


@pytest.mark.usefixtures("on_duty_phone")
async def test_unclosed_shift_has_no_invented_figures(manager_client):
    [row] = await fetch_csv_rows(manager_client, "shifts")

    assert (row["End"], row["Driving (min)"], row["Duty span (min)"]) == ("", "", "")


async def test_event_row_has_its_original_time_and_each_correction(on_duty_phone, manager_client):
    event_id = await on_duty_phone.record_event("arriveLoad", "07:00")
    await on_duty_phone.correct_shift(build_time_change(event_id, "07:10"))
    await on_duty_phone.correct_shift(build_time_change(event_id, "07:20"))

    _, row = await fetch_csv_rows(manager_client, "events")

    assert (row["Time"], row["Original time"]) == ("2025-06-10 07:20:00", "2025-06-10 07:00:00")
    assert row["Corrected to"].splitlines() == ["2025-06-10 07:10:00", "2025-06-10 07:20:00"]


async def test_roll_call_row_never_rounds_a_reading_to_zero(phone, manager_client):
    await phone.save_roll_call(alcoholMgL=0.004)

    [row] = await fetch_csv_rows(manager_client, "roll-calls")

    assert (row["Alcohol (mg/L)"], row["Flagged"]) == ("0.004", "Yes")


async def test_inspection_row_has_the_result_of_one_item(phone, manager_client):
    await phone.save_inspection(result="ng", note="Low")

    [row] = await fetch_csv_rows(manager_client, "inspections")

    assert (row["Item"], row["Result"], row["Note"]) == ("Brake fluid level", "NG", "Low")


@pytest.mark.parametrize(
    ("load_start", "expected_cells"), [("08:29", ("29", "No")), ("08:30", ("30", "Yes"))]
)
async def test_stop_row_marks_a_wait_of_30_minutes(on_duty_phone, manager_client, load_start, expected_cells):
    await on_duty_phone.record_event("arriveLoad", "08:00")
    await on_duty_phone.record_event("loadStart", load_start)

    [row] = await fetch_csv_rows(manager_client, "stops")

    assert (row["Waiting (min)"], row["Waited 30 min or more"]) == expected_cells
