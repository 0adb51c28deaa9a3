import pytest

from dev.draws import close_draw, publish_result, run_draw
from fantail.audit import AuditEntry
from fantail.database import get_session
from fantail.errors import ServiceError
from fantail.games.rules import GameCode
from fantail.settlement import claims
from tests.concurrency import run_concurrently
from tests.factories import (
    LOSING_LINE,
    MAIN_RESULT,
    THREE_MATCH_LINE,
    count_rows,
    create_online_ticket,
    create_paper_ticket,
    get_balance_cents,
)
from tests.settlement.factories import IN_PERSON_LINE, fetch_ticket
from tests.tickets.scan_helpers import scan_ticket


@pytest.fixture
def online_ticket(player):
    ticket = create_online_ticket(player, [IN_PERSON_LINE], draw_count=2)
    run_draw(GameCode.MAIN, MAIN_RESULT)
    return ticket


@pytest.fixture
def paper_ticket(terminal):
    ticket = create_paper_ticket(terminal, [IN_PERSON_LINE])
    run_draw(GameCode.MAIN, MAIN_RESULT)
    return ticket


def claim_prize(cli, serial, options="", draw_id="main-1"):
    arguments = f"prizes claim {serial} --draw {draw_id} --claimant 'Mere Tipene' {options}"
    return cli.invoke(args=f"{arguments} --operator aroha", catch_exceptions=False).output


def test_list_names_the_holder_of_an_online_prize(cli, player, online_ticket):
    row = cli.invoke(args="prizes list").output.splitlines()[-1]

    assert row.split()[:3] == [online_ticket.serial, "main-1", "$20,000.00"]
    assert player.email in row


def test_list_omits_prizes_that_a_store_pays(cli, terminal):
    ticket = create_paper_ticket(terminal, [THREE_MATCH_LINE])
    run_draw(GameCode.MAIN, MAIN_RESULT)

    assert ticket.serial not in cli.invoke(args="prizes list").output


def test_claimed_prize_moves_to_the_paid_list(cli, online_ticket):
    claim_prize(cli, online_ticket.serial)

    assert online_ticket.serial not in cli.invoke(args="prizes list").output
    assert online_ticket.serial in cli.invoke(args="prizes list --status paid").output


def test_expired_prize_moves_to_the_expired_list(cli, clock, online_ticket):
    clock.advance(days=367)

    assert online_ticket.serial not in cli.invoke(args="prizes list").output
    assert online_ticket.serial in cli.invoke(args="prizes list --status expired").output


def test_show_gives_the_prize_and_not_the_validation_code(cli, paper_ticket):
    output = cli.invoke(args=f"prizes show {paper_ticket.serial}").output

    assert "$20,000.00" in output
    assert paper_ticket.validation_code not in output


def test_online_claim_shows_as_paid_in_person(cli, client, player, online_ticket):
    claim_prize(cli, online_ticket.serial)

    draw = fetch_ticket(client, player, online_ticket)["draws"][0]
    assert (draw["prizeStatus"], draw["claimInPerson"]) == ("paid", True)


def test_online_claim_does_not_credit_the_wallet(cli, player, online_ticket):
    assert "Pay $20,000.00 to Mere Tipene" in claim_prize(cli, online_ticket.serial)
    assert get_balance_cents(player) == 100_00 - 1_40


def test_claim_leaves_the_prize_of_another_draw(cli, client, player, online_ticket):
    run_draw(GameCode.MAIN, MAIN_RESULT)

    claim_prize(cli, online_ticket.serial)

    assert fetch_ticket(client, player, online_ticket)["claimInPersonCents"] == 20_000_00


def test_claim_is_audited_with_its_claimant(cli, online_ticket):
    claim_prize(cli, online_ticket.serial)

    assert "Mere Tipene" in cli.invoke(args="audit list --action prizes.claim").output


def test_paper_claim_accepts_the_codes_as_printed(cli, client, paper_ticket):
    serial, code = paper_ticket.serial, paper_ticket.validation_code
    printed_serial = " ".join(serial[index : index + 4] for index in range(0, 20, 4))

    claim_prize(cli, printed_serial, f"--validation-code '{code[:4]} {code[4:]}'")

    assert scan_ticket(client, paper_ticket)["outcome"] == "claimed"


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [("", "needs its validation code"), ("--validation-code 1234", "does not match")],
)
def test_serial_alone_never_pays_a_paper_prize(
    cli, client, paper_ticket, options, expected_message
):
    assert expected_message in claim_prize(cli, paper_ticket.serial, options)
    assert scan_ticket(client, paper_ticket)["paidCents"] == 0


def test_second_claim_is_refused(cli, online_ticket):
    claim_prize(cli, online_ticket.serial)

    assert "was paid on 2027-01-11" in claim_prize(cli, online_ticket.serial)


def test_simultaneous_claims_are_recorded_once(online_ticket):
    serial = online_ticket.serial

    def record_claim():
        try:
            claims.record_claim(claims.get_ticket_by_serial(serial), "main-1", None, "Mere", "ben")
        except ServiceError as error:
            return error.code
        get_session().commit()
        return "recorded"

    outcomes = run_concurrently([record_claim] * 4)

    assert sorted(outcomes) == ["already_claimed"] * 3 + ["recorded"]
    assert count_rows(AuditEntry, action="prizes.claim") == 1


def test_expired_prize_is_refused(cli, clock, online_ticket):
    clock.advance(days=367)

    assert "expired on 2028-01-11" in claim_prize(cli, online_ticket.serial)


def test_unsettled_draw_is_refused(cli, online_ticket):
    publish_result(close_draw(GameCode.MAIN).id, MAIN_RESULT)

    assert "main-2 is not settled" in claim_prize(cli, online_ticket.serial, draw_id="main-2")


def test_draw_outside_the_ticket_is_refused(cli, online_ticket):
    assert "is in main-1, main-2" in claim_prize(cli, online_ticket.serial, draw_id="bonus-1")


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [(THREE_MATCH_LINE, "is paid by any store"), (LOSING_LINE, "won no prize")],
)
def test_ticket_without_an_in_person_prize_is_refused(cli, terminal, line, expected_message):
    ticket = create_paper_ticket(terminal, [line])
    run_draw(GameCode.MAIN, MAIN_RESULT)

    output = claim_prize(cli, ticket.serial, f"--validation-code {ticket.validation_code}")

    assert expected_message in output


def test_mistyped_serial_is_refused(cli, online_ticket):
    assert "is not a serial" in claim_prize(cli, online_ticket.serial[:-1])
