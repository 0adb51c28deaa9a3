"""Generates fictional stores around real towns.

Town names, coordinates and populations are from GeoNames (https://www.geonames.org), CC BY 4.0.
"""

import csv
import random
from pathlib import Path

from fantail.stores.store_csv import StoreRecord

TOWNS_PATH = Path(__file__).parent / "data" / "nz_towns.csv"
FIRST_STORE_CODE = 1001
RESIDENTS_PER_EXTRA_STORE = 3_600
RANDOM_SEED = 2201

# GeoNames spells these towns without their macrons.
TOWN_SPELLINGS = {
    "Hawera": "Hāwera",
    "Mangere": "Māngere",
    "Ngaruawahia": "Ngāruawāhia",
    "Opotiki": "Ōpōtiki",
    "Otahuhu": "Ōtāhuhu",
    "Otaki": "Ōtaki",
    "Otorohanga": "Ōtorohanga",
    "Taupo": "Taupō",
    "Te Kuiti": "Te Kūiti",
    "Turangi": "Tūrangi",
    "Wanaka": "Wānaka",
    "Whakatane": "Whakatāne",
    "Whangamata": "Whangamatā",
    "Whangarei": "Whangārei",
}
NAME_PREFIXES = [
    "Bellbird",
    "Bridge",
    "Central",
    "Clocktower",
    "Corner",
    "Crossroads",
    "Fernleaf",
    "Gateway",
    "Harbour",
    "Hilltop",
    "Kauri",
    "Kererū",
    "Kōwhai",
    "Mānuka",
    "Nīkau",
    "Parkside",
    "Pūkeko",
    "Rātā",
    "Rimu",
    "Riverside",
    "Station",
    "Sunrise",
    "Tōtara",
    "Tūī",
    "Village",
    "Weka",
]
NAME_SUFFIXES = [
    "Books",
    "Dairy",
    "Foodmarket",
    "Fuel",
    "Grocer",
    "Minimart",
    "Newsagent",
    "Stationers",
    "Superette",
]
STREET_NAMES = [
    "Albert",
    "Bank",
    "Church",
    "College",
    "George",
    "Grey",
    "High",
    "King",
    "Main",
    "Market",
    "Matai",
    "Mill",
    "Miro",
    "Park",
    "Queen",
    "Railway",
    "School",
    "Victoria",
]
STREET_TYPES = ("Street", "Road", "Avenue")
HOURS = (
    "Daily 7am-9pm",
    "Daily 7am-10pm",
    "Daily 6:30am-8pm",
    "Mon-Fri 8:30am-5:30pm; Sat 9am-4pm; Sun 10am-3pm",
    "Mon-Fri 8am-6pm; Sat 9am-1pm; Sun closed",
    "Mon-Sat 7am-8pm; Sun 8am-6pm",
    "Sun-Thu 6am-11pm; Fri-Sat 6am-1am",
    "24 hours",
)


def generate_stores() -> list[StoreRecord]:
    """Return the same stores on every call: one for each town, and more for larger towns."""
    generator = random.Random(RANDOM_SEED)
    with TOWNS_PATH.open(encoding="utf-8", newline="") as towns_file:
        towns = list(csv.DictReader(towns_file))

    all_names = [f"{prefix} {suffix}" for prefix in NAME_PREFIXES for suffix in NAME_SUFFIXES]
    stores: list[StoreRecord] = []
    for town in towns:
        store_count = 1 + int(town["population"] or 0) // RESIDENTS_PER_EXTRA_STORE
        spread_degrees = 0.002 * store_count**0.5
        for name in generator.sample(all_names, store_count):
            street_name = f"{generator.choice(STREET_NAMES)} {generator.choice(STREET_TYPES)}"
            stores.append(
                StoreRecord(
                    code=str(FIRST_STORE_CODE + len(stores)),
                    name=name,
                    street=f"{generator.randint(1, 240)} {street_name}",
                    town=TOWN_SPELLINGS.get(town["name"], town["name"]),
                    lat=round(generator.gauss(float(town["lat"]), spread_degrees / 2), 5),
                    lng=round(generator.gauss(float(town["lng"]), spread_degrees / 2), 5),
                    hours=generator.choice(HOURS),
                )
            )
    return stores
