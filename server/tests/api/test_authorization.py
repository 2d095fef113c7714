from unittest.mock import AsyncMock

import pytest

from haulbook.app import create_api
from haulbook.clock import get_current_time
from haulbook.database import open_request_session
from haulbook.members.models import Role
from haulbook.rate_limits.dependencies import get_rate_limiter
from tests.api.authorization_matrix import AUTHORIZATION_MATRIX, OK
from tests.factories import PASSWORD, create_actor, create_company
from tests.media.photos import build_image_file
from tests.phone import build_location_change

READ_ROUTES = [route for route in AUTHORIZATION_MATRIX if route.startswith("GET")]


@pytest.fixture
def isolate_requests(app, records):
    """After `records`, commit nothing and count no attempt, so that each caller finds the same state."""

    async def open_session_without_commit():
        async with app.state.session_factory() as session:
            yield session

    app.dependency_overrides[open_request_session] = open_session_without_commit
    app.dependency_overrides[get_rate_limiter] = lambda: AsyncMock()


@pytest.fixture
async def headers_by_caller(
    session, company, other_company, new_user, driver, other_driver, manager, other_manager
):
    now = get_current_time()
    deactivated_company = await create_company(session, deactivated_at=now)
    await create_actor(session, other_company)
    actors = {
        "user_without_company": new_user,
        "driver": driver,
        "other_driver": other_driver,
        "manager": manager,
        "deactivated_manager": await create_actor(session, company, role=Role.MANAGER, deactivated_at=now),
        "deactivated_company_manager": await create_actor(session, deactivated_company, role=Role.MANAGER),
        "other_company_manager": other_manager,
    }
    return {"anonymous": {}} | {caller: actor.auth_headers for caller, actor in actors.items()}


@pytest.fixture
def valid_bodies(records, company, driver):
    ids, at = records.ids, records.time_in_shift
    position = {"shiftId": ids["shift_id"], "lat": 0, "lon": 0, "at": at, "sentAt": at, "status": "onDuty"}
    return {
        "POST /auth/sign-up": {"email": "new@example.com", "password": PASSWORD},
        "POST /auth/sign-in": {"email": driver.user.email, "password": PASSWORD},
        "POST /auth/password-reset": {"email": driver.user.email},
        "POST /auth/password-reset/confirm": {"email": "a@example.com", "code": "0", "newPassword": PASSWORD},
        "PATCH /me": {"displayName": "Name"},
        "DELETE /me": {"password": PASSWORD},
        "POST /me/password": {"currentPassword": PASSWORD, "newPassword": PASSWORD},
        "POST /companies": {"name": "Name", "displayName": "Name", "timeZone": "UTC", "language": "en"},
        "POST /companies/join": {"inviteCode": company.invite_code, "displayName": "Name"},
        "POST /vehicles": {"plate": "12-34"},
        "POST /inspection-items": {"label": "Label"},
        "PUT /inspection-items/order": {"itemIds": [ids["item_id"]]},
        "POST /sync/batch": {"items": []},
        "POST /reports/{shift_id}/corrections": {
            "reason": "Reason",
            "changes": [build_location_change(ids["event_id"], "Address")],
        },
        "POST /reports/{shift_id}/events/{event_id}/delete": {"deleteReason": "Reason"},
        "POST /reports/{shift_id}/close": {"endedAt": at, "reason": "Reason"},
        "POST /roll-calls/confirm": {"rollCallIds": [ids["roll_call_id"]]},
        "POST /defects/{defect_id}/close": {"state": "repaired", "note": "Note"},
        "PUT /live-position": position,
    }


@pytest.fixture
async def call_route(client, phone, records, valid_bodies, isolate_requests):
    required_query = {"month": (await phone.fetch_shift())["date"][:7], "lat": 35.68, "lon": 139.77}

    async def call_route(route, headers, **query):
        method, path = route.format(**records.ids, dataset="shifts", z=0, x=0, y=0).split()
        if route == "POST /media":
            return await client.post(path, headers=headers, files={"file": build_image_file()})
        body = valid_bodies.get(route, {})
        return await client.request(method, path, headers=headers, params=required_query | query, json=body)

    return call_route


@pytest.fixture
def find_exposing_routes(call_route, records):
    """Call each read route with and without filters, and return those that show one of `values`."""
    filters = [{}, {"driverId": records.ids["member_id"]}, {"vehicleId": records.ids["vehicle_id"]}]

    async def find_exposing_routes(values, actor):
        routes = set()
        for route in READ_ROUTES:
            for query in filters:
                response = await call_route(route, actor.auth_headers, **query)
                if response.is_success and any(value in response.text for value in values):
                    routes.add(route)
        return routes

    return find_exposing_routes


def test_matrix_lists_every_route():
    paths = create_api().openapi()["paths"]

    assert {f"{method.upper()} {path}" for path in paths for method in paths[path]} == set(
        AUTHORIZATION_MATRIX
    )


@pytest.mark.parametrize("route", AUTHORIZATION_MATRIX)
async def test_route_answers_each_caller_as_the_matrix_says(route, call_route, headers_by_caller):
    statuses = {}
    for caller, headers in headers_by_caller.items():
        response = await call_route(route, headers)
        statuses[caller] = OK if response.is_success else response.status_code

    assert statuses == AUTHORIZATION_MATRIX[route]._asdict()


async def test_lists_show_a_shift_to_its_manager(find_exposing_routes, records, manager):
    assert await find_exposing_routes([records.ids["shift_id"]], manager) >= {"GET /reports", "GET /live"}


async def test_no_route_shows_a_record_to_another_company(
    find_exposing_routes, records, company, driver, vehicle, other_manager
):
    values = [*records.ids.values(), company.name, driver.member.display_name, vehicle.plate]

    assert await find_exposing_routes(values, other_manager) == set()


async def test_no_route_shows_a_shift_or_roll_call_to_another_driver(
    find_exposing_routes, records, other_driver
):
    values = [records.ids[name] for name in ("member_id", "shift_id", "event_id", "roll_call_id")]

    assert await find_exposing_routes(values, other_driver) == set()
