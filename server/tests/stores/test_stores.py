import pytest

from dev.stores import generate_stores
from fantail.audit import AuditEntry
from fantail.location.service import is_inside_new_zealand
from fantail.stores.hours import parse_hours
from fantail.stores.models import Store
from tests.factories import count_rows, create_store

HEADER = "code,name,street,town,lat,lng,hours"
TAUPO_ROW = "0042,Lakeside Dairy,12 Tūī Street,Taupō,-38.68333,176.08333,Mon-Fri 7am-9pm"
GORE_ROW = "7,Main Street Books,3 Main Street,Gore,-46.10282,168.94357,Daily 9am-5pm"


@pytest.fixture
def import_rows(cli, tmp_path):
    def run_import(*rows, file_encoding="utf-8", options=()):
        path = tmp_path / "stores.csv"
        path.write_text("\n".join([HEADER, *rows]), encoding=file_encoding)
        return cli.invoke(args=["stores", "import", str(path), "--operator", "mere", *options])

    return run_import


def list_towns(client):
    return [store["town"] for store in client.get("/stores").json["items"]]


def test_guest_gets_each_store_with_structured_hours(client, import_rows):
    import_rows(TAUPO_ROW)

    [store] = client.get("/stores").json["items"]

    assert store == {
        "id": store["id"],
        "name": "Lakeside Dairy",
        "street": "12 Tūī Street",
        "town": "Taupō",
        "lat": -38.68333,
        "lng": 176.08333,
        "hours": "Mon-Fri 7am-9pm",
        "openingHours": [{"days": [1, 2, 3, 4, 5], "opensMinute": 420, "closesMinute": 1260}],
    }


def test_unchanged_list_is_not_sent_again(client):
    create_store()
    etag = client.get("/stores").headers["ETag"]

    assert client.get("/stores", headers={"If-None-Match": etag}).status_code == 304


def test_import_changes_the_etag(client, import_rows):
    etag = client.get("/stores").headers["ETag"]

    import_rows(TAUPO_ROW)

    assert client.get("/stores", headers={"If-None-Match": etag}).status_code == 200


def test_import_counts_its_changes(import_rows):
    import_rows(TAUPO_ROW, GORE_ROW, GORE_ROW.replace("7,", "8,", 1))

    result = import_rows(TAUPO_ROW, GORE_ROW.replace("9am", "8am"), GORE_ROW.replace("7,", "9,", 1))

    assert result.output == "Stores: 1 added, 1 updated, 1 unchanged, 1 deactivated.\n"


def test_store_missing_from_the_file_is_hidden_but_kept(client, import_rows, terminal):
    import_rows(TAUPO_ROW)

    assert (list_towns(client), count_rows(Store)) == (["Taupō"], 2)


def test_store_that_returns_is_reactivated(client, import_rows):
    import_rows(TAUPO_ROW)
    import_rows(GORE_ROW)

    import_rows(TAUPO_ROW)

    assert (list_towns(client), count_rows(Store)) == (["Taupō"], 2)


def test_code_that_lost_its_leading_zeros_is_the_same_store(import_rows):
    import_rows(TAUPO_ROW)

    import_rows(TAUPO_ROW.removeprefix("00"))

    assert count_rows(Store) == 1


def test_one_invalid_row_imports_nothing(client, import_rows):
    result = import_rows(TAUPO_ROW, GORE_ROW.replace("-46.10282", "south"))

    assert (result.exit_code, list_towns(client)) == (1, [])
    assert "row 3, column lat: 'south'" in result.output


def test_byte_order_mark_is_ignored(client, import_rows):
    import_rows(TAUPO_ROW, file_encoding="utf-8-sig")

    assert list_towns(client) == ["Taupō"]


def test_other_encoding_is_refused_with_the_remedy(import_rows):
    result = import_rows(TAUPO_ROW, file_encoding="utf-16")

    assert (result.exit_code, "--encoding" in result.output) == (1, True)


def test_encoding_option_reads_another_encoding(client, import_rows):
    import_rows(TAUPO_ROW, file_encoding="utf-16", options=["--encoding", "utf-16"])

    assert list_towns(client) == ["Taupō"]


def test_dry_run_saves_nothing(client, import_rows):
    result = import_rows(TAUPO_ROW, options=["--dry-run"])

    assert ("1 added" in result.output, list_towns(client)) == (True, [])


def test_import_is_audited(import_rows):
    import_rows(TAUPO_ROW)

    assert count_rows(AuditEntry, operator="mere", action="stores.import") == 1


def test_generated_stores_are_valid():
    stores = generate_stores()

    assert 1_400 < len(stores) < 1_600
    assert all(is_inside_new_zealand(store.lat, store.lng) for store in stores)
    assert all(parse_hours(store.hours) for store in stores)
