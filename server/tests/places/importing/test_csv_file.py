import unicodedata
from datetime import date

import pytest

from roamlark.places.importing.files import read_rows
from roamlark.places.importing.records import PlaceFileError
from roamlark.places.sources import PlaceSource

CLEAN_CSV = "name,category,lat,lng,price_level\nCafé Sol,cafe,38.71,-9.13,2\n"


@pytest.fixture
def read_text(tmp_path):
    def read(text, encoding="utf-8"):
        path = tmp_path / "places.csv"
        path.write_bytes(text.encode(encoding))
        return list(read_rows(path, csv_source=PlaceSource.OPERATOR, today=date(2027, 5, 14)))

    return read


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(CLEAN_CSV.replace(",", ";").replace(".", ","), id="decimal commas"),
        pytest.param(CLEAN_CSV.replace(",", "\t"), id="tabs"),
        pytest.param("\ufeff" + CLEAN_CSV.replace("\n", "\r\n"), id="byte-order mark"),
        pytest.param("Our places, May 2027\n\n" + CLEAN_CSV, id="title row"),
        pytest.param(CLEAN_CSV.replace("\n", "\n,,,,\n\n"), id="empty rows"),
        pytest.param(
            '"NAME", Category,Latitude,Longitude,Price Level,#note\nCafé Sol,Café,38.71,-9.13,€€,x',
            id="headings",
        ),
    ],
)
def test_spreadsheet_output_reads_like_a_clean_file(read_text, text):
    assert read_text(text) == read_text(CLEAN_CSV)


def test_known_column_is_ignored_when_its_heading_starts_with_a_hash(read_text):
    [record] = read_text(CLEAN_CSV.replace("price_level", "#price_level"))

    assert record.price_level is None


def test_decomposed_accents_read_like_composed_ones(read_text):
    assert read_text(unicodedata.normalize("NFD", CLEAN_CSV)) == read_text(CLEAN_CSV)


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_rejected_with_the_fix(read_text, encoding):
    with pytest.raises(PlaceFileError, match=r"not UTF-8.*save as CSV UTF-8"):
        read_text(CLEAN_CSV, encoding)


@pytest.mark.parametrize(
    ("column", "value", "cause"),
    [
        ("price_level", "5", "from 1 to 4"),
        ("opening_hours", "most days", "OpenStreetMap syntax"),
        ("website", "javascript:alert(1)", "http or https"),
        ("tags", "sushi|shiny", "'shiny' is not in the tag vocabulary"),
        ("phone", "3.51211E+11", "format the column as text"),
        ("photo_blurhash", "abc", "BlurHash"),
        ("id", "a/b", "ASCII letters"),
        ("admission", "#N/A", "formula error"),
        ("address", "#REF!", "formula error"),
    ],
)
def test_invalid_cell_is_reported_with_row_column_and_cause(read_text, column, value, cause):
    [row] = read_text(f"Title\nname,category,lat,lng,{column}\n\nSol,cafe,38.7,-9.1,{value}")

    assert row.detail.startswith(f"row 4, column '{column}'")
    assert cause in row.detail


def test_unquoted_decimal_commas_are_not_misread(read_text):
    [row] = read_text("name,category,lat,lng\nSol,cafe,38,71,-9,13")

    assert "has no heading" in row.detail


@pytest.mark.parametrize(
    ("text", "message"),
    [
        ("", "file is empty"),
        ("name,category,lat,lng\n", "no rows follow the header"),
        ("name,category,lat\n", "header lacks lng"),
        ("name,category,lat,lng,prise\n", "'prise': unknown column"),
        ("name,category,lat,lng,Latitude\n", "'lat': appears more than once"),
        ('name,category,lat,lng\n"Sol,cafe,1,2\n', "row 2: invalid quoting"),
    ],
)
def test_unusable_file_is_rejected_with_the_cause(read_text, text, message):
    with pytest.raises(PlaceFileError, match=message):
        read_text(text)


def test_numbered_columns_give_several_photos(read_text):
    [record] = read_text(
        "name,category,lat,lng,photo_url,photo_url_2,photo_credit_2\n"
        "Sol,cafe,38.7,-9.1,https://example.com/1.jpg,https://example.com/2.jpg,Ana"
    )

    assert [photo["credit"] for photo in record.photos] == [None, "Ana"]
