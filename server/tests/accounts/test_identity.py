import stat

import pytest
from sqlalchemy import select

from fantail.audit import AuditEntry
from fantail.notifications.models import Notification
from tests.accounts.helpers import build_image, buy_ticket, get_profile, submit_document
from tests.factories import count_rows, create_player, get_refusal

pytestmark = pytest.mark.usefixtures("document_directory")

DECISIONS = [["verify"], ["reject", "--reason", "expired"]]

# The signature and the IHDR chunk, then the IEND chunk.
PNG_WITHOUT_PIXELS = build_image("PNG")[:33] + build_image("PNG")[-12:]


@pytest.fixture
def player(app):
    return create_player(verified=False)


def review_player(cli, reference, command, *options):
    return cli.invoke(args=["players", command, str(reference), *options, "--operator", "Mere"])


def test_document_puts_the_player_in_review(client, player):
    assert submit_document(client, player).json["identityStatus"] == "inReview"


def test_document_is_stored_for_the_server_user_alone(client, player, document_directory):
    submit_document(client, player)

    (path,) = document_directory.iterdir()
    assert path.read_bytes() == build_image()
    assert stat.S_IMODE(path.stat().st_mode) == 0o600
    assert stat.S_IMODE(document_directory.stat().st_mode) == 0o700


def test_uploaded_filename_is_ignored(client, player, document_directory):
    submit_document(client, player, filename="../licence.html")

    assert list(document_directory.parent.rglob("*.*")) == [document_directory / f"{player.id}.jpg"]


def test_second_document_replaces_the_first(client, player, document_directory):
    submit_document(client, player)
    submit_document(client, player, build_image("PNG"))

    assert [path.suffix for path in document_directory.iterdir()] == [".png"]


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", build_image("GIF"), build_image("PNG")[:-20], PNG_WITHOUT_PIXELS],
    ids=["empty", "svg", "gif", "truncated", "no pixels"],
)
def test_file_that_is_not_a_jpeg_or_png_is_refused(client, player, content):
    assert get_refusal(submit_document(client, player, content)) == (415, "unsupported_document")


@pytest.mark.parametrize(("mebibyte_count", "expected_status"), [(4, 200), (5, 413)])
def test_document_is_limited_to_five_mebibytes(client, player, mebibyte_count, expected_status):
    content = build_image() + bytes(mebibyte_count * 1024 * 1024)

    assert submit_document(client, player, content).status_code == expected_status


def test_request_without_a_document_names_the_field(client, player):
    response = client.post("/me/identity-document", headers=player.headers)

    assert list(response.json["details"]["fields"]) == ["document"]


def test_verified_player_cannot_send_a_document(client):
    assert get_refusal(submit_document(client, create_player())) == (409, "already_verified")


def test_uploads_are_rate_limited(client, player, settings):
    settings.identity_upload_rate_limit = "1/hour"
    submit_document(client, player)

    assert get_refusal(submit_document(client, player)) == (429, "rate_limited")


def test_pending_lists_only_players_in_review(client, cli, player):
    other_player = create_player(verified=False)
    submit_document(client, player)

    output = cli.invoke(args=["players", "pending"]).output

    assert player.email in output
    assert other_player.email not in output


def test_show_prints_the_path_of_the_document(client, cli, player, document_directory):
    submit_document(client, player)

    output = cli.invoke(args=["players", "show", player.email.upper()]).output

    assert str(document_directory / f"{player.id}.jpg") in output


def test_show_warns_of_a_self_excluded_account_of_the_same_person(cli, player, clock):
    excluded_player = create_player(self_excluded_until=clock.time.replace(year=2030))

    output = cli.invoke(args=["players", "show", str(player.id)]).output

    assert f"{excluded_player.id}, Aroha Ngata, open, self-excluded until" in output


def test_verification_lets_the_player_buy(client, cli, player):
    submit_document(client, player)
    assert get_refusal(buy_ticket(client, player)) == (403, "unverified")

    review_player(cli, player.id, "verify")

    assert buy_ticket(client, player).status_code == 201


def test_rejection_gives_the_player_its_reason(client, cli, player):
    submit_document(client, player)

    review_player(cli, player.id, "reject", "--reason", "mismatch")

    profile = get_profile(client, player.token).json
    assert profile["identityStatus"] == "rejected"
    assert profile["identityRejectionReason"] == "mismatch"


def test_new_document_clears_a_rejection(client):
    player = create_player(verified=False, identity_rejection_reason="expired")

    assert submit_document(client, player).json["identityRejectionReason"] is None


def test_rejection_revokes_a_verification(client, cli):
    player = create_player()

    review_player(cli, player.id, "reject", "--reason", "mismatch")

    assert get_profile(client, player.token).json["verified"] is False


@pytest.mark.parametrize("decision", DECISIONS)
def test_review_deletes_the_document(client, cli, player, document_directory, decision):
    submit_document(client, player)

    review_player(cli, player.id, *decision)

    assert list(document_directory.iterdir()) == []


@pytest.mark.parametrize("decision", DECISIONS)
def test_review_tells_the_player_at_once(client, cli, player, services, decision):
    submit_document(client, player)
    services.event_publisher.events.clear()

    review_player(cli, player.id, *decision)

    assert (["player"], player.id) in services.event_publisher.events
    assert count_rows(Notification, player_id=player.id) == 1


@pytest.mark.parametrize("decision", DECISIONS)
def test_review_is_audited(client, cli, player, session, decision):
    submit_document(client, player)

    review_player(cli, player.id, *decision)

    entry = session.scalars(select(AuditEntry)).one()
    assert (entry.operator, entry.action) == ("mere", f"players.{decision[0]}")


@pytest.mark.parametrize("decision", DECISIONS)
def test_review_needs_a_document(cli, player, decision):
    result = review_player(cli, player.id, *decision)

    assert result.exit_code == 1
    assert "no document in review" in result.output


def test_operator_can_verify_an_id_checked_outside_the_app(client, cli, player):
    review_player(cli, player.id, "verify", "--without-document")

    assert get_profile(client, player.token).json["verified"] is True


def test_review_of_an_unknown_player_names_the_reference(cli):
    result = review_player(cli, "nobody@example.com", "verify")

    assert result.exit_code == 1
    assert "nobody@example.com" in result.output
