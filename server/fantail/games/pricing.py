from fantail.games.rules import GAME_RULES, GameCode


def calculate_ticket_cost(
    game: GameCode, line_count: int, with_bonus: bool, draw_count: int = 1
) -> int:
    line_price_cents = GAME_RULES[game].line_price_cents
    if with_bonus:
        line_price_cents += GAME_RULES[GameCode.BONUS].line_price_cents
    return line_price_cents * line_count * draw_count
