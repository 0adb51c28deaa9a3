"""Reads the operator's store list as spreadsheets save it."""

import csv
import io
import re
import unicodedata
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from fantail.location.service import is_inside_new_zealand
from fantail.stores.hours import parse_hours

DELIMITERS = (",", ";", "\t", "|")
MAX_TEXT_LENGTH = 200
# Soft hyphens, zero-width spaces and direction marks, which come with text pasted from the web.
INVISIBLE_PATTERN = re.compile("[\u00ad\u200b\u200e\u200f\ufeff]")
COLUMN_BY_HEADING = {
    "code": "code",
    "storecode": "code",
    "storenumber": "code",
    "name": "name",
    "storename": "name",
    "street": "street",
    "address": "street",
    "town": "town",
    "city": "town",
    "lat": "lat",
    "latitude": "lat",
    "lng": "lng",
    "lon": "lng",
    "longitude": "lng",
    "hours": "hours",
    "openinghours": "hours",
}


@dataclass(frozen=True)
class StoreRecord:
    code: str
    name: str
    street: str
    town: str
    lat: float
    lng: float
    hours: str


class StoreFileError(ValueError):
    """One line for each problem. Rows are numbered as a spreadsheet shows them."""

    def __init__(self, problems: list[str]) -> None:
        super().__init__("\n".join(problems))
        self.problems = problems


def normalise_store_code(code: str) -> str:
    """Return the form in which codes are compared: a spreadsheet saves 0042 as 42."""
    return code.upper().lstrip("0")


def parse_store_csv(text: str) -> list[StoreRecord]:
    """Return every store in `text`, or raise StoreFileError with every problem in it."""
    rows, header_index = _read_rows(text)
    header = _identify_columns(rows[header_index])
    _validate_header(header, header_index + 1)

    records: list[StoreRecord] = []
    problems: list[str] = []
    row_number_by_code: dict[str, int] = {}
    for row_number, row in enumerate(rows[header_index + 1 :], start=header_index + 2):
        if not any(cell.strip() for cell in row) or _identify_columns(row) == header:
            continue
        try:
            record = _parse_row(row, header)
        except StoreFileError as error:
            problems.extend(f"row {row_number}, {problem}" for problem in error.problems)
            continue
        first_row = row_number_by_code.setdefault(normalise_store_code(record.code), row_number)
        if first_row != row_number:
            problems.append(
                f"row {row_number}, column code: {record.code!r} repeats row {first_row}"
            )
        records.append(record)

    if problems or not records:
        raise StoreFileError(problems or ["the file has no store rows"])
    return records


def _read_rows(text: str) -> tuple[list[list[str]], int]:
    """Return the rows and the header's index, for the delimiter that yields a header."""
    for delimiter in DELIMITERS:
        reader = csv.reader(
            io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True
        )
        try:
            rows = list(reader)
        except csv.Error as error:
            raise StoreFileError([f"line {reader.line_num}: {error}"]) from error
        for index, row in enumerate(rows):
            if len(set(_identify_columns(row)) - {None}) > 1:
                return rows, index
    raise StoreFileError([f"no header row with the columns {', '.join(CELL_PARSERS)}"])


def _identify_columns(row: list[str]) -> list[str | None]:
    return [COLUMN_BY_HEADING.get(re.sub(r"[^a-z]", "", cell.lower())) for cell in row]


def _validate_header(header: list[str | None], row_number: int) -> None:
    problems = [
        f"row {row_number}, column {column}: expected once in the header, found {count} times"
        for column in CELL_PARSERS
        if (count := header.count(column)) != 1
    ]
    if problems:
        raise StoreFileError(problems)


def _parse_row(row: list[str], header: list[str | None]) -> StoreRecord:
    if any(cell.strip() for cell in row[len(header) :]):
        raise StoreFileError(
            [f"column {len(header) + 1}: has no heading; quote cells that contain the delimiter"]
        )
    cells = dict(zip(header, row, strict=False))
    values: dict[str, Any] = {}
    problems: list[str] = []
    for column, parse_cell in CELL_PARSERS.items():
        try:
            values[column] = parse_cell(cells.get(column, ""))
        except ValueError as error:
            problems.append(f"column {column}: {error}")
    if problems:
        raise StoreFileError(problems)

    record = StoreRecord(**values)
    if not is_inside_new_zealand(record.lat, record.lng):
        raise StoreFileError(
            [f"columns lat and lng: {record.lat}, {record.lng} is outside New Zealand"]
        )
    return record


def _parse_text(cell: str) -> str:
    text = " ".join(unicodedata.normalize("NFC", INVISIBLE_PATTERN.sub("", cell)).split())
    if any(unicodedata.category(character) == "Cc" for character in text):
        raise ValueError(f"{text!r} contains a control character")
    if not text:
        raise ValueError("is empty")
    if len(text) > MAX_TEXT_LENGTH:
        raise ValueError(f"has {len(text)} characters; the maximum is {MAX_TEXT_LENGTH}")
    return text


def _parse_code(cell: str) -> str:
    # A numeric column can be exported as 1001.0.
    code = re.sub(r"^(\d+)[.,]0+$", r"\1", _parse_text(cell))
    if not re.fullmatch(r"[A-Za-z0-9_-]{1,20}", code):
        raise ValueError(f"{code!r} is not 1 to 20 letters, digits or hyphens")
    return code


def _parse_coordinate(cell: str) -> float:
    # No coordinate reaches 1,000, so a comma can only be a decimal separator.
    text = _parse_text(cell).replace(",", ".").replace("\u2212", "-").removesuffix("°")
    if not re.fullmatch(r"[-+]?\d{1,3}(\.\d+)?([eE][-+]?\d{1,2})?", text):
        raise ValueError(f"{cell.strip()!r} is not decimal degrees, as in -41.2866")
    return float(text)


def _parse_hours_text(cell: str) -> str:
    text = _parse_text("; ".join(line for line in cell.splitlines() if line.strip()))
    parse_hours(text)
    return text


CELL_PARSERS: dict[str, Callable[[str], str | float]] = {
    "code": _parse_code,
    "name": _parse_text,
    "street": _parse_text,
    "town": _parse_text,
    "lat": _parse_coordinate,
    "lng": _parse_coordinate,
    "hours": _parse_hours_text,
}
