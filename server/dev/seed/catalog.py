"""The invented venues, beers and guests of the seed."""

from dataclasses import dataclass, field


@dataclass(frozen=True)
class Beer:
    name: str
    style: str
    abv: float
    price_minor: int
    color: str


BEERS = [
    Beer("Toamna", "Märzen", 5.6, 440, "amber"),
    Beer("Carpați IPA", "West Coast IPA", 6.5, 560, "amber"),
    Beer("Vișinata", "Cherry sour", 4.2, 680, "red"),
    Beer("Someș Pils", "Pilsner", 4.8, 380, "gold"),
    Beer("Grâu de Vară", "Hefeweizen", 5.1, 400, "pale"),
    Beer("Miez de Noapte", "Porter", 6.0, 680, "black"),
    Beer("Cărbune", "Oatmeal stout", 5.9, 620, "black"),
    Beer("Lager Zero", "Alcohol-free lager", 0.0, 290, "pale"),
    Beer("Roșcata", "Irish red ale", 4.9, 500, "red"),
    Beer("Ceață", "New England IPA", 6.2, 640, "gold"),
    Beer("Apuseni", "Pale ale", 5.2, 460, "gold"),
    Beer("Castana", "Brown ale", 5.4, 480, "brown"),
    Beer("Clopotarul", "Belgian tripel", 8.5, 780, "gold"),
    Beer("Livada", "Dry cider", 4.5, 420, "pale"),
    Beer("Salina", "Gose", 4.1, 520, "pale"),
    Beer("Ursul Brun", "Doppelbock", 7.6, 660, "brown"),
    Beer("Fân Cosit", "Saison", 6.1, 540, "gold"),
    Beer("Cetățuia", "Helles", 4.9, 360, "pale"),
    Beer("Zmeuriș", "Raspberry wheat", 4.0, 560, "red"),
    Beer("Drumeț", "Session IPA", 3.8, 420, "gold"),
]


@dataclass(frozen=True)
class VenuePlan:
    name: str
    city: str
    lat: float
    lng: float
    manager_name: str
    tap_counts_by_station: dict[str, int]
    guest_count: int
    settings: dict[str, object] = field(default_factory=dict)


MAIN_VENUE = VenuePlan(
    name="Hala 9",
    city="Cluj-Napoca",
    lat=46.7794,
    lng=23.6052,
    manager_name="Ioana Marin",
    tap_counts_by_station={"Main wall": 8, "Brick wall": 8, "Mezzanine": 6, "Terrace": 2},
    guest_count=60,
    settings={"drinkLimit": 6},
)
SECOND_VENUE = VenuePlan(
    "Curtea Berii", "Cluj-Napoca", 46.7668, 23.5801, "Dan Roșu", {"Bar": 10}, 6
)
OTHER_VENUES = [
    VenuePlan("Sub Tâmpa", "Brașov", 45.6398, 25.5931, "Alina Bucur", {"Bar": 6}, 3),
    VenuePlan(
        name="Fabrica de Malț",
        city="București",
        lat=44.4312,
        lng=26.1007,
        manager_name="Victor Sava",
        tap_counts_by_station={"Bar": 6},
        guest_count=3,
        settings={"hasDigitalMenu": False},
    ),
]
NEW_VENUE = VenuePlan("Pe Bega", "Timișoara", 45.7489, 21.2272, "Sorin Toma", {}, 0)

FIRST_NAMES = [
    "Andrei",
    "Maria",
    "Vlad",
    "Elena",
    "Ștefan",
    "Irina",
    "Tudor",
    "Bianca",
    "Călin",
    "Oana",
    "Luca",
]
LAST_NAMES = ["Mureșan", "Ionescu", "Szabó", "Crișan", "Rusu", "Bălan", "Moldovan", "Țurcanu"]
