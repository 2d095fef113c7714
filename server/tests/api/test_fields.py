import pytest
from pydantic import TypeAdapter, ValidationError

from haulbook.fields import CalendarDate, Name, OptionalNote, Timestamp


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2026-03-02T06:05:00+09:00", "2026-03-01T21:05:00.000Z"),
        ("2026-03-01T21:05:00.123999Z", "2026-03-01T21:05:00.123Z"),
    ],
)
def test_timestamp_is_written_in_utc_with_milliseconds(text, expected):
    adapter = TypeAdapter(Timestamp)

    assert adapter.dump_python(adapter.validate_python(text), mode="json") == expected


@pytest.mark.parametrize(
    ("field_type", "value"),
    [
        pytest.param(Timestamp, "2026-03-02T06:05:00", id="time without an offset"),
        pytest.param(Timestamp, "0001-01-01T00:00:00+09:00", id="time that overflows in UTC"),
        pytest.param(CalendarDate, "9999-12-31", id="date without a next day"),
        pytest.param(Name, "㍿" * 26, id="name that is too long once normalized"),
    ],
)
def test_field_refuses_an_unusable_value(field_type, value):
    with pytest.raises(ValidationError):
        TypeAdapter(field_type).validate_python(value)


def test_blank_optional_text_becomes_none():
    assert TypeAdapter(OptionalNote).validate_python(" 　\n") is None
