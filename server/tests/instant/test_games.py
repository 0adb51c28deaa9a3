from collections import Counter
from fractions import Fraction
from random import Random
from types import SimpleNamespace

import pytest

from fantail.instant.games import INSTANT_GAMES
from fantail.instant.outcomes import generate_outcome, pick_prize
from tests.instant.factories import GOLDEN_BAY, PAUA_SHELLS, SOUTHERN_CROSS

for_each_game = pytest.mark.parametrize("game", INSTANT_GAMES.values(), ids=lambda game: game.id)


def fetch_game(client, game_id):
    return next(
        game for game in client.get("/instant/games").json["items"] if game["id"] == game_id
    )


def generate_outcomes(game, prize_cents, outcome_count=300):
    random = Random(prize_cents)
    return [generate_outcome(game, prize_cents, random) for _ in range(outcome_count)]


@pytest.mark.parametrize(
    ("game_id", "expected_return"),
    [
        ("paua-shells", Fraction(1_298_792, 2_000_000)),
        ("golden-bay", Fraction(3_431_990, 5_000_000)),
        ("southern-cross", Fraction(2, 3)),
    ],
)
def test_exact_return_of_the_published_table_is_60_to_70_percent(client, game_id, expected_return):
    game = fetch_game(client, game_id)

    paid_cents = sum(tier["prizeCents"] * tier["winningCount"] for tier in game["prizeTable"])
    exact_return = Fraction(paid_cents, game["priceCents"] * game["outcomeCount"])

    assert exact_return == expected_return
    assert Fraction(60, 100) <= exact_return <= Fraction(70, 100)
    assert game["returnPercent"] == round(float(exact_return) * 100, 2)


@pytest.mark.parametrize(
    ("game_id", "expected_odds"), [("paua-shells", 4), ("golden-bay", 3.2), ("southern-cross", 4)]
)
def test_overall_odds_shown_are_exact(client, game_id, expected_odds):
    game = fetch_game(client, game_id)

    winning_count = sum(tier["winningCount"] for tier in game["prizeTable"])

    assert game["odds"] == game["outcomeCount"] / winning_count == expected_odds


@for_each_game
def test_odds_shown_for_each_prize_follow_its_count(client, game):
    published = fetch_game(client, game.id)

    for tier in published["prizeTable"]:
        exact_odds = published["outcomeCount"] / tier["winningCount"]
        assert tier["odds"] == pytest.approx(exact_odds, abs=0.005)


@for_each_game
def test_price_is_1_to_5_dollars(game):
    assert 1_00 <= game.price_cents <= 5_00


@for_each_game
def test_no_prize_is_below_the_price(game):
    assert min(game.prize_amounts) >= game.price_cents


@for_each_game
def test_picking_every_outcome_once_reproduces_the_table(game):
    indexes = iter(range(game.outcome_count))
    counter = SimpleNamespace(randrange=lambda stop: next(indexes) % stop)

    counts = Counter(pick_prize(game, counter) for _ in range(game.outcome_count))

    del counts[0]
    assert counts == {tier.prize_cents: tier.winning_count for tier in game.prize_table}


def test_equal_wheel_segments_give_the_published_odds(client):
    game = fetch_game(client, "southern-cross")
    wheels = game["wheels"]
    segment_chance = Fraction(1, len(wheels["main"]))

    chances = Counter()
    for prize_cents in filter(None, wheels["main"]):
        chances[prize_cents] += segment_chance
    for prize_cents in wheels["star"]:
        chances[prize_cents] += segment_chance / len(wheels["star"])

    assert chances == {
        tier["prizeCents"]: Fraction(tier["winningCount"], game["outcomeCount"])
        for tier in game["prizeTable"]
    }


@pytest.mark.parametrize("prize_cents", [0, *PAUA_SHELLS.prize_amounts])
def test_only_the_prize_appears_three_times(prize_cents):
    for outcome in generate_outcomes(PAUA_SHELLS, prize_cents):
        counts = Counter(cell["amount_cents"] for cell in outcome["cells"])
        matches = {cents: count for cents, count in counts.items() if count >= 3}
        assert matches == ({prize_cents: 3} if prize_cents else {})


@pytest.mark.parametrize("prize_cents", [0, *GOLDEN_BAY.prize_amounts])
def test_amounts_on_a_scratch_card_add_up_to_the_prize(prize_cents):
    for outcome in generate_outcomes(GOLDEN_BAY, prize_cents):
        assert sum(cell["amount_cents"] or 0 for cell in outcome["cells"]) == prize_cents


@pytest.mark.parametrize("prize_cents", [0, *SOUTHERN_CROSS.prize_amounts])
def test_wheel_stops_on_the_prize(prize_cents):
    wheels = SOUTHERN_CROSS.wheels
    for outcome in generate_outcomes(SOUTHERN_CROSS, prize_cents, 50):
        main_stop, *star_stops = outcome["stops"]
        is_star = main_stop == wheels.star_index
        assert (wheels.star[star_stops[0]] if is_star else wheels.main[main_stop]) == prize_cents


def test_losing_cards_pair_the_top_prize_no_more_than_other_amounts():
    pair_counts = Counter()
    for outcome in generate_outcomes(PAUA_SHELLS, 0, 10_000):
        counts = Counter(cell["amount_cents"] for cell in outcome["cells"])
        pair_counts.update(cents for cents, count in counts.items() if count == 2)

    mean_count = pair_counts.total() / len(PAUA_SHELLS.prize_amounts)
    assert pair_counts == pytest.approx(dict.fromkeys(PAUA_SHELLS.prize_amounts, mean_count), 0.07)


def test_losing_spins_stop_equally_on_every_blank_segment():
    outcomes = generate_outcomes(SOUTHERN_CROSS, 0, 5_400)

    stop_counts = Counter(outcome["stops"][0] for outcome in outcomes)

    assert list(stop_counts.values()) == pytest.approx([300] * 18, rel=0.2)


def test_prize_outside_the_table_is_rejected():
    with pytest.raises(ValueError, match="prize_cents 300"):
        generate_outcome(PAUA_SHELLS, 3_00, Random(0))
