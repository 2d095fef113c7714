"""The expected status of every route for every kind of caller.

A route that takes an id is called with a record of `driver`, or of that driver's company.
"""

from typing import NamedTuple

OK = "2xx"


class Statuses(NamedTuple):
    """A caller that is not named is refused."""

    anonymous: int | str = 401
    user_without_company: int | str = 403
    driver: int | str = 403
    other_driver: int | str = 403
    manager: int | str = 403
    deactivated_manager: int | str = 403
    deactivated_company_manager: int | str = 403
    other_company_manager: int | str = 403


def expect_for_everyone(status):
    return Statuses(*[status] * len(Statuses._fields))


PUBLIC = expect_for_everyone(OK)
SIGNED_IN = PUBLIC._replace(anonymous=401)
WITHOUT_COMPANY = expect_for_everyone(409)._replace(anonymous=401, user_without_company=OK)
ACTIVE_OR_DEACTIVATED_MEMBERS = SIGNED_IN._replace(user_without_company=403)
MEMBERS = Statuses(driver=OK, other_driver=OK, manager=OK, other_company_manager=OK)
MANAGERS = Statuses(manager=OK, other_company_manager=OK)
SAME_COMPANY_MEMBERS = Statuses(driver=OK, other_driver=OK, manager=OK)
SAME_COMPANY_MANAGERS = Statuses(manager=OK)
OWNER_AND_MANAGERS = Statuses(driver=OK, manager=OK)

AUTHORIZATION_MATRIX = {
    "GET /health": PUBLIC,
    "POST /auth/sign-up": PUBLIC,
    "POST /auth/sign-in": PUBLIC,
    "POST /auth/password-reset": PUBLIC,
    # The test sends a wrong code, and configures no basemap.
    "POST /auth/password-reset/confirm": expect_for_everyone(422),
    "GET /tiles/metadata": expect_for_everyone(404),
    "GET /tiles/{z}/{x}/{y}.mvt": expect_for_everyone(404),
    # Accounts
    "POST /auth/renew": SIGNED_IN,
    "POST /auth/sign-out": SIGNED_IN,
    "GET /me": SIGNED_IN,
    "PATCH /me": MEMBERS,
    # Each of the two managers is the last one of a company with drivers.
    "DELETE /me": SIGNED_IN._replace(manager=409, other_company_manager=409),
    "POST /me/password": SIGNED_IN,
    # Company settings
    "POST /companies": WITHOUT_COMPANY,
    "POST /companies/join": WITHOUT_COMPANY,
    "GET /company": MEMBERS,
    "PATCH /company": MANAGERS,
    "POST /company/invite-code": MANAGERS,
    "GET /company/time-zones": SIGNED_IN,
    "GET /members": MANAGERS,
    "PATCH /members/{member_id}": SAME_COMPANY_MANAGERS,
    "GET /vehicles": MEMBERS,
    "POST /vehicles": MANAGERS,
    "PATCH /vehicles/{vehicle_id}": SAME_COMPANY_MANAGERS,
    "GET /inspection-items": MEMBERS,
    "POST /inspection-items": MANAGERS,
    "PUT /inspection-items/order": SAME_COMPANY_MANAGERS._replace(other_company_manager=404),
    "PATCH /inspection-items/{item_id}": SAME_COMPANY_MANAGERS,
    # Uploads
    "POST /sync/batch": ACTIVE_OR_DEACTIVATED_MEMBERS,
    "POST /media": ACTIVE_OR_DEACTIVATED_MEMBERS,
    "GET /geocode/reverse": ACTIVE_OR_DEACTIVATED_MEMBERS,
    # Work records
    "GET /sync/state": MEMBERS,
    "GET /media/{photo_key}": SAME_COMPANY_MEMBERS,
    "GET /reports": MEMBERS,
    "GET /reports/totals": MEMBERS,
    "GET /reports/{shift_id}": OWNER_AND_MANAGERS,
    "POST /reports/{shift_id}/corrections": OWNER_AND_MANAGERS,
    "POST /reports/{shift_id}/events/{event_id}/delete": OWNER_AND_MANAGERS,
    "POST /reports/{shift_id}/close": OWNER_AND_MANAGERS,
    "PATCH /reports/{shift_id}/odometer": OWNER_AND_MANAGERS,
    "GET /roll-calls": MEMBERS,
    "GET /roll-calls/review-count": MANAGERS,
    "POST /roll-calls/confirm": SAME_COMPANY_MANAGERS,
    "GET /roll-calls/{roll_call_id}": OWNER_AND_MANAGERS,
    "POST /roll-calls/{roll_call_id}/review": SAME_COMPANY_MANAGERS,
    "GET /inspections": MEMBERS,
    "GET /defects": MEMBERS,
    "POST /defects/{defect_id}/close": SAME_COMPANY_MANAGERS,
    "GET /month-summary": MEMBERS,
    "GET /audit-check": MANAGERS,
    "GET /exports/{dataset}.csv": MEMBERS,
    # Live map. The tests in tests/live cover its WebSocket, which authenticates by message.
    "PUT /live-position": Statuses(driver=OK),
    "DELETE /live-position": MEMBERS,
    "GET /live": MANAGERS,
}
