import pytest

from fantail.accounts.closure import ClosureBlockers, find_closure_blockers
from fantail.audit import AuditEntry
from tests.factories import count_rows, create_player, get_balance_cents
from tests.instant.factories import create_play


@pytest.fixture
def player(app):
    return create_player(balance_cents=2_00)


@pytest.fixture
def top_prize_play(player):
    return create_play(player, 5_000_00, revealed=True)


def claim_prize(cli, reference):
    arguments = f"prizes claim-instant {reference} --claimant 'Mere Tipene' --operator aroha"
    return cli.invoke(args=arguments, catch_exceptions=False).output


def fetch_prize_status(client, player, play):
    return client.get(f"/instant/plays/{play.id}", headers=player.headers).json["prizeStatus"]


def test_prize_above_the_limit_is_claimed_in_person(client, player, top_prize_play):
    assert fetch_prize_status(client, player, top_prize_play) == "claim_in_person"
    assert get_balance_cents(player) == 0


def test_list_names_the_play_and_its_holder(cli, player, top_prize_play):
    row = cli.invoke(args="prizes list").output.splitlines()[-1]

    assert row.split()[:3] == [f"instant-{top_prize_play.id}", "paua-shells", "$5,000.00"]
    assert player.email in row


def test_show_gives_the_holder_and_the_prize(cli, player, top_prize_play):
    output = cli.invoke(args=f"prizes show-instant {top_prize_play.id}").output

    assert player.email in output
    assert "$5,000.00, claim_in_person" in output


def test_claim_marks_the_prize_paid(cli, client, player, top_prize_play):
    output = claim_prize(cli, f"instant-{top_prize_play.id}")

    assert "Pay $5,000.00 to Mere Tipene" in output
    assert fetch_prize_status(client, player, top_prize_play) == "paid"


def test_second_claim_is_rejected(cli, top_prize_play):
    claim_prize(cli, top_prize_play.id)

    assert "was paid on 2027-01-11" in claim_prize(cli, top_prize_play.id)
    assert count_rows(AuditEntry, action="prizes.claim_instant") == 1


def test_expired_prize_cannot_be_claimed(cli, clock, top_prize_play):
    clock.advance(days=367)

    assert "expired on 2028-01-11" in claim_prize(cli, top_prize_play.id)


@pytest.mark.parametrize(
    ("prize_cents", "expected_message"), [(0, "won no prize"), (10_00, "credited to the wallet")]
)
def test_play_without_an_in_person_prize_cannot_be_claimed(
    cli, player, prize_cents, expected_message
):
    assert expected_message in claim_prize(cli, create_play(player, prize_cents).id)


def test_malformed_reference_is_named(cli):
    assert "'twelve' is not a play reference" in claim_prize(cli, "twelve")


def test_unclaimed_prize_blocks_closing_the_account(player, top_prize_play):
    assert find_closure_blockers(player.id) == ClosureBlockers(0, 0, 0, 1, 0)


def test_claimed_prize_does_not_block_closing_the_account(cli, player, top_prize_play):
    claim_prize(cli, top_prize_play.id)

    assert find_closure_blockers(player.id).can_close


@pytest.mark.parametrize("prize_cents", [0, 10_00, 5_000_00])
def test_unfinished_play_blocks_closing_without_giving_its_prize_away(player, prize_cents):
    create_play(player, prize_cents)

    assert find_closure_blockers(player.id) == ClosureBlockers(0, 0, 0, 0, 1)
