"""Studio Alma. The logins match dev/testAccounts.ts in the app."""

from dataclasses import dataclass
from datetime import time
from typing import Any

PASSWORD = "rondo-test-login"
TIMEZONE = "Europe/Paris"
STUDIO_ADDRESS = "14 rue des Lilas, 69003 Lyon"

CATEGORY_COLORS = {
    "Yoga": "#2F9E77",
    "HIIT": "#E2573F",
    "Pilates": "#7B61D9",
    "Strength": "#3B82D6",
}


@dataclass(frozen=True)
class WeeklyClass:
    title: str
    category: str
    iso_weekdays: list[int]
    start_time: time
    duration_min: int
    capacity: int
    description: str
    location: str = "Main room"


WEEKLY_CLASSES = [
    WeeklyClass(
        "Sunrise Yoga",
        "Yoga",
        [1, 2, 4],
        time(7),
        60,
        10,
        "A slow, warming flow to start the day. Mats and blocks are provided.",
    ),
    WeeklyClass(
        "Lunch HIIT",
        "HIIT",
        [1, 3, 5],
        time(12, 15),
        45,
        8,
        "Short, sharp intervals that fit a lunch break. "
        "Every move has an easier option. Bring water and a towel.",
    ),
    WeeklyClass(
        "Vinyasa Flow",
        "Yoga",
        [1, 3, 7],
        time(18, 30),
        60,
        12,
        "One breath, one movement. A lively class for all levels.",
    ),
    WeeklyClass(
        "Core Pilates",
        "Pilates",
        [1, 4],
        time(19, 45),
        50,
        6,
        "Precise mat work for a strong back and centre, in a small group.",
        "Garden studio",
    ),
    WeeklyClass(
        "Strength Basics",
        "Strength",
        [2, 5],
        time(18),
        60,
        8,
        "Learn to squat, hinge, push and pull with kettlebells.",
    ),
    WeeklyClass(
        "Weekend Flow",
        "Yoga",
        [6, 7],
        time(10),
        75,
        12,
        "A longer practice that ends with ten minutes of rest.",
    ),
]

UNLIMITED = "Unlimited"
TWICE_A_WEEK = "Twice a week"
LARGE_PACK = "10-class pack"
SINGLE_CLASS = "Single class"

PRODUCTS: list[dict[str, Any]] = [
    {
        "type": "subscription",
        "name": UNLIMITED,
        "priceCents": 8900,
        "billingPeriod": "month",
        "minCommitmentPeriods": 3,
        "cancelNoticeDays": 7,
        "allowsClientPause": True,
        "description": "Come as often as you like, to any class.",
    },
    {
        "type": "subscription",
        "name": TWICE_A_WEEK,
        "priceCents": 5900,
        "billingPeriod": "month",
        "credits": 8,
        "weeklyBookingLimit": 2,
        "allowsClientPause": True,
        "categories": ["Yoga", "Pilates"],
        "description": "A steady habit on the mat.",
    },
    {
        "type": "pack",
        "name": LARGE_PACK,
        "priceCents": 13000,
        "credits": 10,
        "validityDays": 90,
        "description": "Ten classes of your choice, at our best price.",
    },
    {
        "type": "pack",
        "name": "5-class pack",
        "priceCents": 7500,
        "credits": 5,
        "validityDays": 60,
        "categories": ["Yoga", "Pilates", "HIIT"],
    },
    {"type": "single", "name": SINGLE_CLASS, "priceCents": 1800, "credits": 1, "validityDays": 90},
    {
        "type": "single",
        "name": "First class free",
        "priceCents": 0,
        "credits": 1,
        "validityDays": 14,
    },
    {
        "type": "pack",
        "name": "Summer pass",
        "priceCents": 19000,
        "credits": 20,
        "validityDays": 75,
        "status": "draft",
    },
]

CLIENT_NAMES = [
    "Anaïs Blanc",
    "David Klein",
    "Emma Ferreira",
    "Inès Nadal",
    "Jonas Meier",
    "Zoë O'Brien",
    "Mathis Girard",
    "Chloé Perrin",
    "Karim Benali",
    "Sofia Marques",
    "Louis Fontaine",
    "Nora Lindqvist",
    "Théo Lambert",
    "Amélie Rousseau",
    "Pablo Ortega",
    "Julie Mercier",
    "Yasmine Haddad",
    "Felix Braun",
    "Margaux Petit",
    "Tiago Almeida",
    "Élise Garnier",
    "Noah Weber",
    "Lucía Romero",
    "Baptiste Roy",
    "Hanna Kowalski",
    "Omar Diallo",
    "Clara Dupont",
    "Rémi Faure",
    "Maya Cohen",
    "Victor Leroy",
    "Aïcha Traoré",
    "Paul Schneider",
    "Léonie Muller",
    "Marco Bianchi",
    "Salomé Picard",
    "Arthur Morel",
    "Linh Nguyen",
    "Oscar Vidal",
]

CREDITOR = {
    "name": "Studio Alma",
    "identifier": "FR72ZZZ123456",
    "iban": "FR1420041010050500013M02606",
    "street": "14 rue des Lilas",
    "postalCode": "69003",
    "city": "Lyon",
    "country": "FR",
}
DEBTOR_IBAN = "FR7630006000011234567890189"
