"""Who may call each route, with a valid request for it. Placeholders come from `create_records`."""

import json
from dataclasses import dataclass, field
from string import Template
from uuid import uuid4

from tests.api.records import create_jpeg

# The customer owns the cards, sessions and token. The applicant has the age check and invitation.
CUSTOMER = {"customer"}
APPLICANT = {"applicant"}
MANAGER = {"manager"}
STAFF = {"operator", "manager"}
SIGNED_IN = CUSTOMER | APPLICANT | STAFF | {"other_manager"}
STATION = {"station"}
ANY_STATION = {"station", "other_station"}
EVERYONE = SIGNED_IN | ANY_STATION | {"anonymous"}


@dataclass
class Route:
    callers: set[str]
    body: dict | None = None
    query: dict = field(default_factory=dict)
    has_file: bool = False


def qr(value):
    return {"credential": {"type": "qr", "value": value}}


REASON = {"reason": "A good reason"}
CASH = {"amountMinor": 100, "paymentMethod": "cash"}
DATES = {"from": "2027-01-01", "to": "2027-01-08"}
POSITION = {"lat": 46.123456, "lng": 23.654321}
PRODUCT = {"name": "Pils", "style": "Lager", "abv": 5, "pricePer100mlMinor": 9, "alcoholic": True}
KEG = {"productId": "$product_id", "sizeMl": 30_000}
HAPPY_HOUR = {
    "name": "Late",
    "discountPercent": 5,
    "weekdays": [5],
    "startTime": "23:00",
    "endTime": "01:00",
    "productIds": ["$product_id"],
}

ROUTES = {
    "GET /health": Route(EVERYONE),
    "GET /auth/providers": Route(EVERYONE),
    "GET /auth/social/callback": Route(EVERYONE, query={"code": "provider-code", "state": "s"}),
    "POST /auth/email/request": Route(EVERYONE, {"email": "new@example.com"}),
    "POST /auth/email/verify": Route(EVERYONE, {"email": "new@example.com", "code": "012345"}),
    "POST /auth/social": Route(EVERYONE, {"provider": "google", "code": "c", "nonce": "n" * 32}),
    # The refresh token is the credential, and no caller here has one.
    "POST /auth/refresh": Route(set(), {"refreshToken": "forged"}),
    "POST /auth/sign-out": Route(SIGNED_IN),
    # Account
    "GET /me": Route(SIGNED_IN),
    "PATCH /me": Route(SIGNED_IN, {"displayName": "Ana", "locale": "ro"}),
    "GET /me/export": Route(SIGNED_IN),
    "POST /me/deletion": Route(SIGNED_IN),
    "GET /me/cards": Route(SIGNED_IN),
    "GET /me/age-verifications": Route(SIGNED_IN),
    "GET /me/open-sessions": Route(SIGNED_IN),
    "GET /me/history": Route(SIGNED_IN, query={"kind": "pours", **DATES}),
    "GET /me/history/venues": Route(SIGNED_IN),
    "GET /me/history/sessions/{session_id}": Route(CUSTOMER),
    "POST /me/card-token": Route(SIGNED_IN),
    "GET /me/card-token/{token_id}": Route(CUSTOMER),
    # Venues
    "GET /venues": Route(SIGNED_IN, query=POSITION),
    "GET /venues/{venue_id}": Route(SIGNED_IN, query=POSITION),
    "GET /venues/{venue_id}/menu": Route(SIGNED_IN),
    "GET /timezones": Route(SIGNED_IN),
    "PATCH /venues/{venue_id}": Route(MANAGER, {"name": "Hala 10", **POSITION}),
    "GET /venues/{venue_id}/settings": Route(MANAGER),
    "GET /venues/{venue_id}/dashboard": Route(STAFF),
    "GET /venues/{venue_id}/audit-entries": Route(MANAGER),
    "GET /venues/{venue_id}/reports/summary": Route(MANAGER, query=DATES),
    "GET /venues/{venue_id}/reports/transactions.csv": Route(MANAGER, query=DATES),
    # Cards
    "POST /cards/link/preview": Route(SIGNED_IN, qr("$blank_card_number")),
    "POST /cards/link": Route(SIGNED_IN, qr("$blank_card_number")),
    "GET /cards/{card_id}": Route(CUSTOMER | STAFF),
    "GET /cards/{card_id}/transactions": Route(CUSTOMER | STAFF),
    "POST /cards/{card_id}/block": Route(CUSTOMER | STAFF),
    "POST /cards/{card_id}/unblock": Route(STAFF),
    "POST /cards/{card_id}/link": Route(STAFF, qr("$token")),
    "POST /cards/{card_id}/unlink": Route(STAFF),
    "POST /cards/{card_id}/tag": Route(STAFF, {"tagUid": "04A22B1A6F5C80"}),
    "POST /cards/{card_id}/release-reservations": Route(STAFF),
    "POST /cards/{card_id}/load": Route(STAFF, CASH),
    "POST /cards/{card_id}/adjust": Route(STAFF, {"amountMinor": -100, **REASON}),
    "POST /cards/{card_id}/refund": Route(STAFF, CASH),
    "POST /cards/{card_id}/transfer": Route(
        STAFF, {"targetCardId": "$blank_card_id", "amountMinor": 100}
    ),
    "POST /cards/{card_id}/replace": Route(STAFF, {"targetCardId": "$blank_card_id"}),
    "POST /cards/{card_id}/return": Route(
        STAFF, {"expectedRefundMinor": 4880, "paymentMethod": "cash"}
    ),
    "POST /cards/{card_id}/drink-limit-extensions": Route(STAFF, {"drinkCount": 1}),
    "POST /venues/{venue_id}/scans": Route(STAFF, qr("$token")),
    "GET /venues/{venue_id}/cards": Route(STAFF),
    "POST /venues/{venue_id}/cards": Route(STAFF, {"cardCount": 1}),
    "POST /venues/{venue_id}/service-cards": Route(
        MANAGER, {"membershipId": "$membership_id", "purpose": "tasting"}
    ),
    "GET /venues/{venue_id}/card-batches": Route(MANAGER),
    "POST /card-batches/{batch_id}/export": Route(MANAGER),
    # Station protocol
    "POST /station/authorise": Route(
        STATION, {"requestId": "r1", "tapNumber": 1, "requestedMl": 100, **qr("$card_number")}
    ),
    "POST /station/pours": Route(STATION, {"authorisationId": "$authorisation_id", "volumeMl": 50}),
    "POST /station/heartbeat": Route(ANY_STATION),
    # Pours and sessions
    "GET /venues/{venue_id}/pours": Route(STAFF, query={"kind": "unbilled"}),
    "GET /venues/{venue_id}/service-pour-totals": Route(MANAGER),
    "POST /pours/{pour_id}/void": Route(MANAGER, REASON),
    "GET /venues/{venue_id}/sessions": Route(STAFF),
    "POST /venues/{venue_id}/sessions": Route(STAFF, {"cardId": "$blank_card_id"}),
    "GET /sessions/{session_id}": Route(STAFF),
    "GET /sessions/{session_id}/pours": Route(STAFF),
    "POST /sessions/{session_id}/close": Route(STAFF),
    # Age verification
    "GET /venues/{venue_id}/age-verifications": Route(STAFF),
    "POST /venues/{venue_id}/age-verifications": Route(STAFF, {"cardId": "$blank_card_id"}),
    "GET /age-verifications/{verification_id}": Route(STAFF),
    "POST /age-verifications/{verification_id}/approve": Route(
        STAFF, {"docType": "passport", "birthYear": 1990}
    ),
    "POST /age-verifications/{verification_id}/revoke": Route(STAFF, REASON),
    "GET /age-verifications/{verification_id}/document": Route(STAFF),
    "PUT /age-verifications/{verification_id}/document": Route(APPLICANT, has_file=True),
    # People
    "GET /venues/{venue_id}/people": Route(MANAGER),
    "GET /venues/{venue_id}/invitations": Route(MANAGER),
    "POST /venues/{venue_id}/invitations": Route(
        MANAGER, {"email": "new@example.com", "role": "operator"}
    ),
    "POST /invitations/{invitation_id}/resend": Route(MANAGER),
    "DELETE /invitations/{invitation_id}": Route(MANAGER),
    "POST /invitations/{invitation_id}/accept": Route(APPLICANT),
    "POST /invitations/{invitation_id}/decline": Route(APPLICANT),
    "PATCH /memberships/{membership_id}": Route(MANAGER, {"role": "manager"}),
    "DELETE /memberships/{membership_id}": Route(MANAGER),
    # Products and happy hours
    "GET /venues/{venue_id}/products": Route(MANAGER),
    "POST /venues/{venue_id}/products": Route(MANAGER, PRODUCT),
    "GET /products/{product_id}": Route(MANAGER),
    "PATCH /products/{product_id}": Route(MANAGER, PRODUCT),
    "GET /venues/{venue_id}/happy-hours": Route(MANAGER),
    "POST /venues/{venue_id}/happy-hours": Route(MANAGER, HAPPY_HOUR),
    "GET /happy-hours/{happy_hour_id}": Route(MANAGER),
    "PATCH /happy-hours/{happy_hour_id}": Route(MANAGER, HAPPY_HOUR),
    "DELETE /happy-hours/{happy_hour_id}": Route(MANAGER),
    # Kegs, stations and taps
    "GET /venues/{venue_id}/kegs": Route(MANAGER),
    "POST /venues/{venue_id}/kegs": Route(MANAGER, KEG),
    "GET /kegs/{keg_id}": Route(MANAGER),
    "POST /kegs/{keg_id}/empty": Route(MANAGER),
    "GET /kegs/{keg_id}/corrections": Route(MANAGER),
    "POST /kegs/{keg_id}/corrections": Route(MANAGER, {"remainingMl": 100, **REASON}),
    "GET /venues/{venue_id}/stations": Route(MANAGER),
    "POST /venues/{venue_id}/stations": Route(MANAGER, {"name": "Bar", "tapCount": 2}),
    "GET /venues/{venue_id}/next-tap-number": Route(MANAGER),
    "GET /stations/{station_id}": Route(MANAGER),
    "PATCH /stations/{station_id}": Route(MANAGER, {"name": "Bar"}),
    "POST /stations/{station_id}/taps": Route(MANAGER, {"tapCount": 1}),
    "POST /stations/{station_id}/api-key": Route(MANAGER),
    "POST /stations/{station_id}/retire": Route(MANAGER),
    "PATCH /taps/{tap_id}": Route(MANAGER, {"kegId": "$keg_id", "enabled": False}),
    "POST /taps/{tap_id}/replace-keg": Route(
        MANAGER, {"currentKegId": None, "finishCurrentKeg": False, "newKeg": KEG}
    ),
    "POST /taps/{tap_id}/mark-cleaned": Route(MANAGER),
}


def build_request(route_name, values):
    """Return the keyword arguments of `client.request` for the route's valid request."""
    method, path = route_name.split()
    route = ROUTES[route_name]
    return {
        "method": method,
        "url": path.format(**values),
        "params": route.query,
        "json": json.loads(Template(json.dumps(route.body)).substitute(values)),
        "files": {"file": create_jpeg()} if route.has_file else None,
        "headers": {"Idempotency-Key": str(uuid4())},
    }
