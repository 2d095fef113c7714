"""Seeds the in-memory dev server once, just after midnight, when checks and starts can fall on two dates."""

from datetime import datetime

import pytest
import time_machine

from dev.server.app import DevSettings, create_dev_app
from dev.server.demo.api_client import DemoClient
from dev.server.demo.company import DAIKI, TIME_ZONE, sign_in_driver
from dev.server.demo.live_trucks import plan_current_shift, send_progress
from dev.server.demo.seed import seed_demo_company
from dev.server.in_memory_database import IN_MEMORY_DATABASE_URL

NOW = datetime(2026, 3, 23, 0, 5, tzinfo=TIME_ZONE)


@pytest.fixture(scope="module")
async def demo_app(tmp_path_factory):
    settings = DevSettings(
        database_url=IN_MEMORY_DATABASE_URL, media_directory=tmp_path_factory.mktemp("media")
    )
    app = await create_dev_app(settings)
    with time_machine.travel(NOW.timestamp()):
        await seed_demo_company(app)
        yield app
    await app.state.services.engine.dispose()


@pytest.fixture(scope="module")
async def demo_manager(demo_app):
    client = DemoClient(demo_app)
    await client.authenticate("/auth/sign-in", "mika.tanaka@example.com")
    return client


async def test_the_latest_shift_is_dated_today(demo_manager):
    page = await demo_manager.request("GET", "/reports")

    assert page["items"][0]["date"] == "2026-03-23"


@pytest.mark.parametrize(
    ("name", "expected_status"), [("Ken Sato", "notStarted"), ("Aya Mori", "onDuty"), ("Shun Abe", "blocked")]
)
async def test_each_demo_login_is_in_its_described_state(demo_manager, name, expected_status):
    snapshot = await demo_manager.request("GET", "/live")

    assert {driver["displayName"]: driver["status"] for driver in snapshot["drivers"]}[
        name
    ] == expected_status


async def test_the_audit_check_finds_the_scripted_problems(demo_manager):
    audit_check = await demo_manager.request("GET", "/audit-check?month=2026-03")

    finding_kinds = {finding["kind"] for finding in audit_check["findings"]}
    assert finding_kinds >= {"missingPostRollCall", "odometerGap", "openDefect", "unreviewedRollCall"}


async def test_a_restarted_simulation_finishes_the_seeded_shift(demo_app, demo_manager):
    session = await sign_in_driver(demo_app, DAIKI)
    seeded_shift = (await session.client.request("GET", "/reports"))["items"][0]

    recorder = await plan_current_shift(session)
    await send_progress(recorder, until=recorder.at)

    report = await demo_manager.request("GET", f"/reports/{seeded_shift['id']}")
    assert report["shift"]["state"] == "closed"


async def test_the_in_memory_geocoder_answers_the_test_address(demo_manager):
    assert await demo_manager.request("GET", "/geocode/reverse?lat=0&lon=0") == {"address": "1 Test Street"}
