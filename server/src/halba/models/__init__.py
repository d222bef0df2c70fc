"""SQLAlchemy models. Importing the package registers every table, so foreign keys resolve."""

from halba.models import (  # noqa: F401
    age_verification,
    audit,
    auth,
    card,
    card_token,
    drink_limit,
    happy_hour,
    keg,
    ledger,
    membership,
    pour,
    pour_session,
    product,
    rate_limit,
    station,
    user,
    venue,
)
