from collections.abc import Mapping
from enum import StrEnum
from typing import Self


class ErrorCode(StrEnum):
    """The cause of a refusal. The app shows its own translated text for each code."""

    status: int

    def __new__(cls, value: str, status: int) -> Self:
        code = str.__new__(cls, value)
        code._value_ = value
        code.status = status
        return code

    # Any route
    UNAUTHENTICATED = "unauthenticated", 401
    FORBIDDEN = "forbidden", 403
    MEMBERSHIP_REQUIRED = "membership_required", 403
    MEMBER_DEACTIVATED = "member_deactivated", 403
    COMPANY_DEACTIVATED = "company_deactivated", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    BODY_TOO_LARGE = "body_too_large", 413
    VALIDATION_ERROR = "validation_error", 422
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503

    # Accounts
    INVALID_CREDENTIALS = "invalid_credentials", 401
    WRONG_PASSWORD = "wrong_password", 403
    EMAIL_TAKEN = "email_taken", 409
    INVALID_RESET_CODE = "invalid_reset_code", 422

    # Company settings
    INVITE_CODE_NOT_FOUND = "invite_code_not_found", 404
    VEHICLE_NOT_FOUND = "vehicle_not_found", 404
    ALREADY_MEMBER = "already_member", 409
    LAST_MANAGER = "last_manager", 409
    ACCOUNT_DELETED = "account_deleted", 409
    DUPLICATE_PLATE = "duplicate_plate", 409
    TOO_MANY_INSPECTION_ITEMS = "too_many_inspection_items", 409
    LAST_INSPECTION_ITEM = "last_inspection_item", 409

    # Photos and maps
    PHOTO_NOT_FOUND = "photo_not_found", 404
    ADDRESS_NOT_FOUND = "address_not_found", 404
    BASEMAP_NOT_CONFIGURED = "basemap_not_configured", 404
    PHOTO_TOO_LARGE = "photo_too_large", 422
    INVALID_PHOTO = "invalid_photo", 422

    # Work records
    SELF_RETEST_FORBIDDEN = "self_retest_forbidden", 403
    SHIFT_NOT_FOUND = "shift_not_found", 404
    EVENT_NOT_FOUND = "event_not_found", 404
    INSPECTION_NOT_FOUND = "inspection_not_found", 404
    ID_CONFLICT = "id_conflict", 409
    SHIFT_ALREADY_OPEN = "shift_already_open", 409
    SHIFT_CLOSED = "shift_closed", 409
    SHIFT_NOT_ENDED = "shift_not_ended", 409
    ROLL_CALL_REQUIRED = "roll_call_required", 409
    INSPECTION_REQUIRED = "inspection_required", 409
    ALCOHOL_BLOCKED = "alcohol_blocked", 409
    EVENT_OUTSIDE_SHIFT = "event_outside_shift", 409
    OVERLAPPING_BREAKS = "overlapping_breaks", 409
    OVERLAPPING_SHIFTS = "overlapping_shifts", 409
    BREAK_NOT_STARTED = "break_not_started", 409
    EVENT_DURING_BREAK = "event_during_break", 409
    EVENT_NOT_DELETABLE = "event_not_deletable", 409
    LOCATION_ALREADY_RECORDED = "location_already_recorded", 409
    END_BEFORE_LAST_EVENT = "end_before_last_event", 409
    ALREADY_REVIEWED = "already_reviewed", 409
    DEFECT_CLOSED = "defect_closed", 409
    TIME_IN_FUTURE = "time_in_future", 422


class ApiError(Exception):
    """A refusal. `detail` is for programmers and names the values involved."""

    def __init__(self, code: ErrorCode, detail: str, *, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.headers = headers
