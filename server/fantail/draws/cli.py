"""`flask draws`: results, jackpots, sales and settlement progress."""

import click

from fantail.commands import BackOfficeGroup, format_time, operator_option, print_table
from fantail.database import get_session
from fantail.draws import controls, reports
from fantail.draws.models import DrawStatus
from fantail.draws.operator_input import (
    parse_amount,
    parse_dividends,
    parse_draw_id,
    parse_game,
    parse_result_numbers,
)
from fantail.draws.publishing import EntryOutcome, enter_result
from fantail.draws.queries import get_draw
from fantail.games.results import DrawResult
from fantail.games.rules import GameCode
from fantail.money import format_cents
from fantail.settlement.progress import get_progress
from fantail.settlement.service import list_unsettled_draw_ids

commands = BackOfficeGroup("draws", help="Results, jackpots, sales and settlement.")


@commands.command("list")
@click.option("--game", type=parse_game, metavar="GAME", help="A game's code or name.")
@click.option(
    "--status",
    type=click.Choice([status.value for status in DrawStatus], case_sensitive=False),
    help="Without it: open, closed and drawn.",
)
@click.option("--limit", type=click.IntRange(1, 1000), default=50, show_default=True)
def list_draws(game: GameCode | None, status: str | None, limit: int) -> None:
    """List draws. Times are New Zealand time."""
    draws = reports.list_draws(game, DrawStatus(status) if status else None, limit)
    print_table(
        ("Draw", "Status", "Sales close", "Jackpot", "Result"),
        [
            (
                draw.id,
                draw.status,
                format_time(draw.closes_at),
                reports.format_jackpot(draw),
                reports.format_result(draw.game, draw.get_result()) if draw.result else "",
            )
            for draw in draws
        ],
    )
    if suspended_games := reports.list_suspended_games():
        click.echo(f"Sales suspended: {', '.join(suspended_games)}")


@commands.command("show")
@click.argument("draw_id", type=parse_draw_id)
def show_draw(draw_id: str) -> None:
    """Show a draw's result, prizes and winners."""
    draw = get_draw(draw_id)
    click.echo(f"{draw.id}: {draw.status}, draw time {format_time(draw.draw_at)}")
    click.echo(f"Jackpot: {reports.format_jackpot(draw)}")
    if draw.result is not None:
        click.echo(f"Result: {reports.format_result(draw.game, draw.get_result())}")
    if operators := reports.list_entry_operators(draw.id):
        click.echo(f"Entered by: {', '.join(operators)}")
    print_table(("Division", "Match", "Prize", "Winners"), reports.format_division_rows(draw))


@commands.command("publish")
@click.argument("draw_id", type=parse_draw_id)
@click.argument("numbers", nargs=-1, required=True)
@click.option("--extra", type=int, help="The Extra ball. Game main only.")
@click.option("--bonus", type=int, help="The Bonus Ball. Game main only.")
@click.option(
    "--dividend",
    "dividends",
    multiple=True,
    metavar="[GAME:]DIVISION=DOLLARS",
    help="An official prize for one line, in place of the prize table's. Repeatable.",
)
@operator_option
def publish_result(
    draw_id: str,
    numbers: tuple[str, ...],
    extra: int | None,
    bonus: int | None,
    dividends: tuple[str, ...],
    operator: str,
) -> None:
    """Enter a draw's official result.

    NUMBERS are in drawn order. The result is published, and cannot be changed, when a second
    operator enters the same numbers and dividends. Until then, entering again replaces your entry.
    A main draw also publishes the bonus and order draws of the same number.

    \b
    flask draws publish main-2201 22 3 40 14 31 9 --extra 18 --bonus 7
    flask draws publish target-915 041988 --dividend 2=10,250
    """
    game = get_draw(draw_id).game
    result = DrawResult(parse_result_numbers(game, numbers), extra, bonus)
    official_dividends = parse_dividends(game, dividends)
    outcome = enter_result(draw_id, operator, result, official_dividends)
    get_session().commit()

    click.echo(f"Entered for {draw_id}: {reports.format_result(game, result)}")
    for dividend_game, official_cents in official_dividends.items():
        for division, amount_cents in sorted(official_cents.items()):
            click.echo(f"  {dividend_game} division {division}: {format_cents(amount_cents)}")
    if outcome == EntryOutcome.MISMATCH:
        others = [name for name in reports.list_entry_operators(draw_id) if name != operator]
        raise click.ClickException(
            f"Not published: this entry differs from the entry of {', '.join(others)}. "
            "Check the numbers and dividends of both; whoever is wrong enters the result again."
        )
    if outcome == EntryOutcome.AWAITING_SECOND_OPERATOR:
        click.echo("Not published yet: a second operator must enter the same result.")
    else:
        click.echo(f"Published. Follow settlement with: flask draws progress {draw_id}")


@commands.command("set-jackpot")
@click.argument("draw_id", type=parse_draw_id)
@click.argument("jackpot_cents", metavar="DOLLARS", type=parse_amount)
@operator_option
def set_jackpot(draw_id: str, jackpot_cents: int, operator: str) -> None:
    """Set a jackpot before its draw's sales close.

    DOLLARS, such as 17m or 1,200,000, is between the game's starting jackpot and its cap. It
    stands in place of the rollover, even if the previous draw is won.
    """
    controls.set_jackpot(draw_id, jackpot_cents, operator)
    get_session().commit()
    click.echo(f"The jackpot of {draw_id} is {format_cents(jackpot_cents)}.")


@commands.command("suspend")
@click.argument("game", type=parse_game)
@click.option("--reason", required=True, help="For the audit log.")
@operator_option
def suspend_sales(game: GameCode, reason: str, operator: str) -> None:
    """Stop a game's sales, online and in stores.

    Tickets already sold stay in their draws, and draws close and settle as usual.
    """
    controls.suspend_sales(game, reason, operator)
    get_session().commit()
    click.echo(f"Sales of {game} are suspended.")


@commands.command("resume")
@click.argument("game", type=parse_game)
@operator_option
def resume_sales(game: GameCode, operator: str) -> None:
    """Restart a suspended game's sales."""
    controls.resume_sales(game, operator)
    get_session().commit()
    click.echo(f"Sales of {game} have resumed.")


@commands.command("progress")
@click.argument("draw_ids", metavar="[DRAW_ID]...", nargs=-1, type=parse_draw_id)
def show_progress(draw_ids: tuple[str, ...]) -> None:
    """Show settlement progress.

    Without DRAW_ID it shows every draw that is published and not yet settled.
    """
    all_progress = [get_progress(draw_id) for draw_id in draw_ids or list_unsettled_draw_ids()]
    if not all_progress:
        click.echo("Every published draw is settled.")
        return
    print_table(
        ("Draw", "State", "Batches matched", "Batches paid", "Winning tickets", "Prizes"),
        [
            (
                progress.draw_id,
                progress.state,
                f"{progress.matched_batch_count}/{progress.batch_count}",
                f"{progress.paid_batch_count}/{progress.batch_count}",
                f"{progress.prize_count:,}",
                format_cents(progress.prize_cents),
            )
            for progress in all_progress
        ],
    )
