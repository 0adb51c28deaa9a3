import pytest
from sqlalchemy import select, update

from fantail.audit import AuditEntry
from fantail.stores.models import Store
from tests import factories

QUOTE_BODY = {"game": "keno", "lines": [{"numbers": [7]}]}


def run_change(cli, *arguments):
    return cli.invoke(args=["terminals", *map(str, arguments), "--operator", "mere"])


def get_printed_key(result):
    return result.output.split()[-1]


def is_key_accepted(client, key):
    headers = {"Authorization": f"Bearer {key}"}
    return client.post("/terminal/quotes", json=QUOTE_BODY, headers=headers).status_code == 200


def test_created_terminal_can_use_its_printed_key(cli, client):
    result = run_change(cli, "create", factories.create_store().code)

    assert is_key_accepted(client, get_printed_key(result))


def test_creation_is_audited_without_the_key(cli, session):
    result = run_change(cli, "create", factories.create_store().code)

    entry = session.scalars(select(AuditEntry)).one()
    assert (entry.operator, entry.action) == ("mere", "terminals.create")
    assert get_printed_key(result) not in str(entry.details)


def test_revoked_key_is_refused(cli, client, terminal):
    run_change(cli, "revoke", terminal.id)

    assert not is_key_accepted(client, terminal.token)


def test_revocation_leaves_other_terminals_working(cli, client, terminal):
    run_change(cli, "revoke", factories.create_terminal().id)

    assert is_key_accepted(client, terminal.token)


def test_rotation_replaces_the_key(cli, client, terminal):
    result = run_change(cli, "rotate", terminal.id)

    assert is_key_accepted(client, get_printed_key(result))
    assert not is_key_accepted(client, terminal.token)


def test_revoked_terminal_cannot_be_rotated(cli, terminal):
    run_change(cli, "revoke", terminal.id)

    assert "already revoked" in run_change(cli, "rotate", terminal.id).output


def test_key_of_an_inactive_store_is_refused(client, session, terminal):
    session.execute(update(Store).values(active=False))
    session.commit()

    assert not is_key_accepted(client, terminal.token)


@pytest.mark.parametrize(
    ("command", "expected_message"),
    [("create", "No active store has code 404."), ("revoke", "No terminal has id 404.")],
)
def test_unknown_argument_is_named_in_the_error(cli, command, expected_message):
    result = run_change(cli, command, 404)

    assert (result.exit_code, result.output) == (1, f"Error: {expected_message}\n")


def test_list_can_be_limited_to_one_store(cli, terminal):
    run_change(cli, "create", factories.create_store(code="0002", name="Kōwhai Dairy").code)

    output = cli.invoke(args=["terminals", "list", "--store", "0002"]).output

    assert "Kōwhai Dairy" in output
    assert "Harbour Books" not in output
