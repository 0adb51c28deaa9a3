"""A lost, a won and an unfinished instant play."""

from dev.seed.context import SeedContext
from fantail.instant.games import INSTANT_GAMES, InstantGameId
from fantail.instant.service import issue_play, reveal_play


def seed_plays(context: SeedContext) -> None:
    player_id = context.player_id
    finished_plays = ((InstantGameId.SOUTHERN_CROSS, 0), (InstantGameId.GOLDEN_BAY, 10_00))
    for game_id, prize_cents in finished_plays:
        reveal_play(player_id, issue_play(player_id, INSTANT_GAMES[game_id], prize_cents, None).id)
    issue_play(player_id, INSTANT_GAMES[InstantGameId.PAUA_SHELLS], 10_00, None)
