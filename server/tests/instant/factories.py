from fantail.database import get_session
from fantail.instant.games import INSTANT_GAMES, InstantGameId
from fantail.instant.service import issue_play, reveal_play
from tests.factories import build_location

PAUA_SHELLS = INSTANT_GAMES[InstantGameId.PAUA_SHELLS]
GOLDEN_BAY = INSTANT_GAMES[InstantGameId.GOLDEN_BAY]
SOUTHERN_CROSS = INSTANT_GAMES[InstantGameId.SOUTHERN_CROSS]


def create_play(player, prize_cents=0, game=PAUA_SHELLS, revealed=False):
    play = issue_play(player.id, game, prize_cents, None)
    if revealed:
        reveal_play(player.id, play.id)
    get_session().commit()
    return play


def post_play(client, player, idempotency_key=None, **overrides):
    body = {"gameId": "paua-shells", "location": build_location()} | overrides
    return client.post("/instant/play", json=body, headers=player.build_headers(idempotency_key))
