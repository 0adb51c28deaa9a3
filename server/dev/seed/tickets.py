"""Online and paper tickets that win, lose and wait, against chosen results."""

from dev.seed.context import FAMILY_LINES, SeedContext
from fantail.games.lines import Line
from fantail.games.results import DrawResult
from fantail.games.rules import GameCode

PREVIOUS_MAIN_RESULT = DrawResult((6, 39, 21, 2, 30, 13), extra_ball=24, bonus_ball=5)
LATEST_MAIN_RESULT = DrawResult((22, 3, 40, 14, 31, 9), extra_ball=18, bonus_ball=7)

LOSING_LINES = [Line((4, 10, 15, 23, 29, 37)), Line((7, 16, 20, 22, 32, 34))]
KENO_LINES = [Line((6, 21, 44, 58, 73)), Line((2, 13, 19, 35, 47, 52, 66, 80))]
TARGET_LINES = [Line((0, 4, 1, 9, 8, 8))]


def sell_expired_ticket(context: SeedContext) -> None:
    context.sell_paper(GameCode.MAIN, FAMILY_LINES)


def buy_for_previous_draw(context: SeedContext) -> None:
    context.buy_online(GameCode.MAIN, LOSING_LINES)
    context.buy_online(GameCode.KENO, KENO_LINES)
    context.buy_online(GameCode.TARGET, TARGET_LINES)
    context.sell_paper(GameCode.MAIN, LOSING_LINES)


def buy_for_latest_draw(context: SeedContext) -> None:
    context.buy_online(GameCode.ORDER, [Line((12, 4, 29, 7))])
    context.buy_online(GameCode.MAIN, FAMILY_LINES)
    context.sell_paper(GameCode.MAIN, FAMILY_LINES, print_name="Nan's Whānau")
    context.sell_paper(GameCode.MAIN, [Line((3, 9, 14, 18, 22, 40)), *LOSING_LINES])
    context.sell_paper(GameCode.MAIN, FAMILY_LINES, draw_count=4, print_name="Work crew")
    context.sell_paper(GameCode.ORDER, [Line((22, 4, 40, 7))], print_name="Birthdays")


def buy_for_next_draw(context: SeedContext) -> None:
    context.buy_online(GameCode.KENO, KENO_LINES, draw_count=4)
    context.buy_online(GameCode.MAIN, FAMILY_LINES, draw_count=2)
    context.sell_paper(GameCode.ORDER, [Line((12, 4, 29, 7))])
    context.sell_paper(GameCode.KENO, KENO_LINES)
    context.sell_paper(GameCode.TARGET, TARGET_LINES)
