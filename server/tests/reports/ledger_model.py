"""The money rules, written independently of the server as the state machine's oracle."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field


@dataclass
class CardModel:
    paid_minor: int = 0
    complimentary_minor: int = 0
    generation: int = 0

    @property
    def balance_minor(self):
        return self.paid_minor + self.complimentary_minor

    def credit(self, paid_minor, complimentary_minor):
        self.paid_minor += paid_minor
        self.complimentary_minor += complimentary_minor

    def debit(self, amount_minor):
        """Spend complimentary credit first, and return the paid and complimentary parts."""
        complimentary_minor = min(amount_minor, self.complimentary_minor)
        paid_minor = amount_minor - complimentary_minor
        self.credit(-paid_minor, -complimentary_minor)
        return paid_minor, complimentary_minor


@dataclass
class PourModel:
    card: CardModel
    card_generation: int
    volume_ml: int
    debited_parts: tuple[int, int]
    is_voided: bool = False


@dataclass
class LedgerModel:
    """Each operation returns whether the rules allow it, and changes nothing otherwise."""

    price_per_100ml_minor: int
    business_date: object
    totals_by_date: dict = field(default_factory=lambda: defaultdict(Counter))

    def load(self, card, amount_minor, payment_method):
        is_complimentary = payment_method == "complimentary"
        card.credit(*((0, amount_minor) if is_complimentary else (amount_minor, 0)))
        self._record({"loadsMinor": amount_minor, payment_method: amount_minor})
        return True

    def adjust(self, card, amount_minor):
        if amount_minor == 0 or -amount_minor > card.balance_minor:
            return False
        if amount_minor > 0:
            card.credit(0, amount_minor)
        else:
            card.debit(-amount_minor)
        self._record({"adjustmentsMinor": amount_minor})
        return True

    def refund(self, card, amount_minor, payment_method):
        if amount_minor > card.paid_minor:
            return False
        card.credit(-amount_minor, 0)
        self._record({"refundsMinor": amount_minor, payment_method: -amount_minor})
        return True

    def transfer(self, source, target, amount_minor):
        if source is target or amount_minor > source.balance_minor:
            return False
        target.credit(*source.debit(amount_minor))
        return True

    def pour(self, card, metered_ml):
        """Return the pour, or None if the balance covers no volume."""
        volume_ml = min(metered_ml, card.balance_minor * 100 // self.price_per_100ml_minor)
        if volume_ml == 0:
            return None
        cost_minor = (volume_ml * self.price_per_100ml_minor + 50) // 100
        self._record({"revenueMinor": cost_minor, "volumeMl": volume_ml})
        return PourModel(card, card.generation, volume_ml, card.debit(cost_minor))

    def void(self, pour):
        if pour.is_voided or pour.card_generation != pour.card.generation:
            return False
        pour.is_voided = True
        pour.card.credit(*pour.debited_parts)
        self._record({"revenueMinor": -sum(pour.debited_parts), "volumeMl": -pour.volume_ml})
        return True

    def return_card(self, card, payment_method):
        self.refund(card, card.paid_minor, payment_method)
        self.adjust(card, -card.complimentary_minor)
        card.generation += 1
        return True

    def sum_totals(self, first_date, last_date):
        totals = Counter()
        for business_date, day_totals in self.totals_by_date.items():
            if first_date <= business_date <= last_date:
                totals.update(day_totals)
        return totals

    def _record(self, amounts):
        self.totals_by_date[self.business_date].update(amounts)
