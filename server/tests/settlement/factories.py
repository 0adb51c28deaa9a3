"""Lines named for what they win against MAIN_RESULT."""

from fantail.games.lines import Line

JACKPOT_LINE = Line((3, 9, 14, 22, 31, 40))
# Division 2, $20,000.
IN_PERSON_LINE = Line((3, 9, 14, 18, 22, 31))
# Division 3, $600.
FIVE_MATCH_LINE = Line((1, 3, 9, 14, 22, 31))


def fetch_ticket(client, player, ticket):
    return client.get(f"/tickets/{ticket.id}", headers=player.headers).json
