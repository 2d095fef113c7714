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
        # A `match` with class patterns is slower, and a year's export has over 20 million cells.
        if cell is None or cell == []:
            return ""
        if isinstance(cell, str):
            return f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell
        if isinstance(cell, bool):
            cell = YES if cell else NO
        if isinstance(cell, Label):
            return cell.ja if self.language == Language.JA else cell.en
        if isinstance(cell, datetime):
            # Excel reads this as a date and time in every locale, but not with a `T` or an offset.
            return cell.astimezone(self.time_zone).isoformat(" ")[: len("YYYY-MM-DD hh:mm:ss")]
        if isinstance(cell, list):
            return "\n".join(self.format_cells(cell))
        return str(cell)

    def format_cells(self, cells: Iterable[Cell]) -> list[str]:
        return [self._format_cell(cell) for cell in cells]


def encode_rows(rows: Iterable[Sequence[str]]) -> bytes:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue().encode()
