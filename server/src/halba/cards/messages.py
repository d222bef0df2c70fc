"""Refusals of card operations, and the reason that a write-off records."""

from halba.core.localization import Message

UNKNOWN_CARD = Message(
    en="This card wasn't issued by this venue", ro="Acest card nu a fost emis de acest local"
)
UNKNOWN_TAG = Message(
    en="This tag isn't on any card of this venue",
    ro="Această etichetă nu aparține niciunui card al localului",
)
TAG_IN_USE = Message(
    en="This tag already belongs to a card.", ro="Această etichetă NFC aparține deja unui card."
)
TAG_NEEDS_SINGLE_CARD = Message(
    en="A tag belongs to one card only.", ro="O etichetă NFC aparține unui singur card."
)
CARD_HAS_TAG = Message(en="This card already has a tag.", ro="Acest card are deja o etichetă NFC.")
PHYSICAL_CARD_REQUIRED = Message(
    en="This works only with a guest's physical card.",
    ro="Acțiunea este posibilă doar cu un card fizic de client.",
)
VIRTUAL_CARD_STAYS_LINKED = Message(
    en="A virtual card stays with its account. Refund or transfer its balance instead.",
    ro="Un card virtual rămâne în contul său. Poți rambursa sau transfera soldul.",
)
VIRTUAL_CARD_HAS_NO_ACCOUNT = Message(
    en="This virtual card's account was deleted. You can still refund or transfer its balance.",
    ro="Contul acestui card virtual a fost șters. Poți rambursa sau transfera soldul.",
)
SERVICE_CARD_HAS_NO_BALANCE = Message(
    en="A service card can't hold money.", ro="Un card de serviciu nu poate avea sold."
)
SERVICE_CARD_NOT_LINKABLE = Message(
    en="A service card can't be linked to an account.",
    ro="Un card de serviciu nu poate fi asociat unui cont.",
)
CUSTOMER_CODE_REQUIRED = Message(
    en="Scan the code in the guest's Halba app.",
    ro="Scanează codul din aplicația Halba a clientului.",
)
PHYSICAL_CREDENTIAL_REQUIRED = Message(
    en="That's a code from the app. Scan the code on a physical card.",
    ro="Acesta este un cod din aplicație. Scanează codul de pe un card fizic.",
)
ALREADY_OWNED = Message(
    en="This card is already in your account", ro="Acest card este deja în contul tău"
)
STAFF_MUST_LINK = Message(
    en="This card is in use at the venue today. Ask the bar staff to link it.",
    ro="Acest card este folosit azi în local. Roagă personalul barului să îl asocieze.",
)
OWN_CARD = Message(
    en="You can't add money to your own card. Ask a colleague.",
    ro="Nu poți adăuga bani pe propriul card. Roagă un coleg.",
)
CREDITED_BY_SELF = Message(
    en="You added money to this card, so a colleague has to link it to you.",
    ro="Ai adăugat bani pe acest card, așa că trebuie să ți-l asocieze un coleg.",
)
ZERO_ADJUSTMENT = Message(en="Enter an amount other than 0.", ro="Introdu o sumă diferită de 0.")
BALANCE_RESERVED = Message(
    en="Part of the balance is reserved for a pour that hasn't been reported yet.",
    ro="O parte din sold este rezervată pentru o turnare care nu a fost încă raportată.",
)
COMPLIMENTARY_NOT_REFUNDABLE = Message(
    en="Credit that was on the house can't be refunded.",
    ro="Creditul din partea casei nu poate fi rambursat.",
)
SAME_CARD = Message(en="Choose a different card.", ro="Alege alt card.")
REPLACEMENT_IN_USE = Message(
    en="The new card must be unused: no holder and no balance.",
    ro="Noul card trebuie să fie nefolosit: fără titular și fără sold.",
)
REFUND_CHANGED = Message(
    en="The balance has changed. Check the new amount before you pay it out.",
    ro="Soldul s-a schimbat. Verifică noua sumă înainte să o plătești.",
)
WRITE_OFF_REASON = Message(
    en="Unused credit on a returned card", ro="Credit nefolosit pe un card returnat"
)
