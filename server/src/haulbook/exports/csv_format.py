import csv
import io
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from haulbook.companies.models import Language

# A spreadsheet evaluates a cell that starts with one of these.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


@dataclass(frozen=True)
class Label:
    en: str
    ja: str


YES = Label("Yes", "はい")
NO = Label("No", "いいえ")

# A `str` is user text.
Value = Label | str | bool | float | date | datetime | UUID | None
# A list puts each value on its own line of the cell.
Cell = Value | list[Value]


@dataclass(frozen=True)
class CsvFormat:
    language: Language
    time_zone: ZoneInfo

    def _format_cell(self, cell: Cell) -> str:
        match cell:
            case None:
                return ""
            case str():
                return f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell
            case Label():
                return cell.ja if self.language == Language.JA else cell.en
            case bool():
                return self._format_cell(YES if cell else NO)
            case datetime():
                # Excel reads this as a date and time in every locale, but not with a `T` or an offset.
                return f"{cell.astimezone(self.time_zone):%Y-%m-%d %H:%M:%S}"
            case list():
                return "\n".join(map(self._format_cell, cell))
            case _:
                return str(cell)

    def encode_rows(self, rows: Iterable[Sequence[Cell]]) -> bytes:
        buffer = io.StringIO()
        csv.writer(buffer).writerows(map(self._format_cell, row) for row in rows)
        return buffer.getvalue().encode()
