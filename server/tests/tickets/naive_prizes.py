"""The prize tables of docs/game-rules.md, in cents. It imports nothing from `fantail`.

Each function returns a list of awards for one line. An award is an amount, or the name of a pool
that is shared with other lines.
"""

from collections import Counter

# (matches, with the Extra): (Big Six prize, Bonus Ball prize)
MAIN_PRIZES = {
    (6, False): ("main", "bonus"),
    (5, True): (20_000_00, 14_000_00),
    (5, False): (600_00, 650_00),
    (4, True): (55_00, 55_00),
    (4, False): (30_00, 28_00),
    (3, True): (22_00, 18_00),
    (3, False): (2_80, 15_00),
}
ORDER_PRIZES = {4: "order", 3: 700_00, 2: 70_00, 1: 1_00}
TARGET_PRIZES = {0: "target", 5: 10_000_00, 50: 500_00, 500: 100_00, 5_000: 25_00, 50_000: 2_00}
KENO_DOLLARS = {
    1: {1: 2},
    2: {2: 10},
    3: {2: 2, 3: 20},
    4: {3: 3, 4: 150},
    5: {3: 2, 4: 20, 5: 300},
    6: {3: 2, 4: 3, 5: 40, 6: 1_000},
    7: {4: 2, 5: 4, 6: 500, 7: 4_000},
    8: {4: 2, 5: 4, 6: 100, 7: 500, 8: 10_000},
    9: {4: 2, 5: 3, 6: 10, 7: 200, 8: 2_000, 9: 50_000},
    10: {0: 3, 5: 2, 6: 5, 7: 50, 8: 500, 9: 20_000, 10: 250_000},
}
KENO_TIER_CAP_CENTS = 1_000_000_00


def list_main_awards(line, result):
    match_count = sum(number in result.numbers for number in line.numbers)
    prizes = MAIN_PRIZES.get((match_count, result.extra_ball in line.numbers), ())
    return list(prizes if line.bonus == result.bonus_ball else prizes[:1])


def list_order_awards(line, result):
    match_count = sum(line.numbers[index] == result.numbers[index] for index in range(4))
    return [ORDER_PRIZES.get(match_count, 0)]


def list_target_awards(line, result):
    pick, target = (int("".join(map(str, digits.numbers))) for digits in (line, result))
    distance = min((pick - target) % 1_000_000, (target - pick) % 1_000_000)
    return [prize for limit, prize in TARGET_PRIZES.items() if distance <= limit][:1]


def list_keno_awards(line, result):
    return [(len(line.numbers), sum(number in result.numbers for number in line.numbers))]


LIST_AWARDS = {
    "main": list_main_awards,
    "order": list_order_awards,
    "target": list_target_awards,
    "keno": list_keno_awards,
}


def calculate_line_prizes(game, lines, result, jackpots):
    """Return the prize of each of `lines`, which are all the lines of the draw."""
    awards_by_line = [LIST_AWARDS[game](line, result) for line in lines]
    winner_counts = Counter(award for awards in awards_by_line for award in awards)

    def get_cents(award):
        if game == "keno":
            spots, match_count = award
            cents = KENO_DOLLARS[spots].get(match_count, 0) * 100
            return min(cents, KENO_TIER_CAP_CENTS // winner_counts[award])
        return jackpots[award] // winner_counts[award] if award in jackpots else award

    return [sum(map(get_cents, awards)) for awards in awards_by_line]
