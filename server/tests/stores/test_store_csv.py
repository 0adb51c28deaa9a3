import pytest

from fantail.stores.store_csv import StoreFileError, StoreRecord, parse_store_csv

HEADER = "code,name,street,town,lat,lng,hours"
ROW = "1001,Lakeside Dairy,12 Tūī Street,Taupō,-38.68333,176.08333,Daily 7am-9pm"
EXPECTED_RECORD = StoreRecord(
    "1001", "Lakeside Dairy", "12 Tūī Street", "Taupō", -38.68333, 176.08333, "Daily 7am-9pm"
)
FILE_VARIANTS = {
    "plain": f"{HEADER}\n{ROW}\n",
    "crlf": f"{HEADER}\r\n{ROW}\r\n",
    "semicolons": f"{HEADER}\n{ROW}".replace(",", ";"),
    "decimal_commas": f"{HEADER}\n{ROW}".replace(",", ";").replace(".", ","),
    "tabs": f"{HEADER}\n{ROW}".replace(",", "\t"),
    "header_case": f"{HEADER.upper()}\n{ROW}",
    "header_synonyms": f"Store number,Store name,Address,City,Latitude,Longitude,Hours\n{ROW}",
    "numeric_code": f"{HEADER}\n{ROW}".replace("1001", "1001.0"),
    "exponent": f"{HEADER}\n{ROW}".replace("-38.68333", "-3.868333E+01"),
    "blank_rows": f"\n{HEADER}\n,,,,,,\n\n{ROW}\n,,,,,,\n",
    "title_row": f"Store list for January\n{HEADER}\n{ROW}",
    "padded_cells": f"{HEADER}\n{ROW}".replace(",", " , "),
    "extra_column": f"region,{HEADER}\nWaikato,{ROW}",
    "decomposed_macrons": f"{HEADER}\n{ROW}".replace("ō", "o\u0304"),
}


def get_problems(text):
    with pytest.raises(StoreFileError) as error:
        parse_store_csv(text)
    return error.value.problems


@pytest.mark.parametrize("text", FILE_VARIANTS.values(), ids=FILE_VARIANTS)
def test_spreadsheet_variant_gives_the_same_store(text):
    assert parse_store_csv(text) == [EXPECTED_RECORD]


def test_line_breaks_in_the_hours_cell_separate_rules():
    row = ROW.replace("Daily 7am-9pm", '"Mon-Fri 7am-9pm\nSat 9am-1pm"')

    [record] = parse_store_csv(f"{HEADER}\n{row}")

    assert record.hours == "Mon-Fri 7am-9pm; Sat 9am-1pm"


@pytest.mark.parametrize(
    ("cell", "replacement", "expected_prefix"),
    [
        ("1001", "1.2E+11", "row 2, column code: '1.2E+11'"),
        ("Lakeside Dairy", " ", "row 2, column name: is empty"),
        ("Lakeside Dairy", "x" * 201, "row 2, column name: has 201 characters"),
        ("-38.68333", "nan", "row 2, column lat: 'nan'"),
        ("-38.68333", "38.68333", "row 2, columns lat and lng: 38.68333, 176.08333 is outside"),
        ("7am-9pm", "7-9", "row 2, column hours: '7' is not a time"),
        ("12 Tūī Street", "Shop 1, 12 Tūī Street", "row 2, column 8: has no heading"),
    ],
)
def test_invalid_cell_is_reported_with_its_row_and_column(cell, replacement, expected_prefix):
    [problem] = get_problems(f"{HEADER}\n{ROW.replace(cell, replacement)}")

    assert problem.startswith(expected_prefix)


def test_row_numbers_count_blank_rows():
    assert get_problems(f"{HEADER}\n\n\n{ROW.replace('Taupō', '')}") == [
        "row 4, column town: is empty"
    ]


def test_every_invalid_row_is_reported():
    invalid_row = ROW.replace("Taupō", "")

    assert len(get_problems(f"{HEADER}\n{invalid_row}\n{ROW}\n{invalid_row}")) == 2


def test_repeated_code_names_both_rows():
    assert get_problems(f"{HEADER}\n{ROW}\n0{ROW}") == ["row 3, column code: '01001' repeats row 2"]


def test_missing_column_is_named():
    assert get_problems(f"{HEADER.replace('town', 'region')}\n{ROW}") == [
        "row 1, column town: expected once in the header, found 0 times"
    ]


def test_file_without_stores_is_rejected():
    assert get_problems(HEADER) == ["the file has no store rows"]
