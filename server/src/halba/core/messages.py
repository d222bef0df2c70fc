"""The default text of each error code."""

from halba.core.errors import ErrorCode
from halba.core.localization import Message

DEFAULT_MESSAGES: dict[ErrorCode, Message] = {
    ErrorCode.VALIDATION_FAILED: Message(
        en="Check the details and try again.", ro="Verifică datele și încearcă din nou."
    ),
    ErrorCode.UNAUTHENTICATED: Message(
        en="Sign in to continue.", ro="Autentifică-te pentru a continua."
    ),
    ErrorCode.FORBIDDEN: Message(
        en="Your role doesn't allow this.", ro="Rolul tău nu permite această acțiune."
    ),
    ErrorCode.NOT_FOUND: Message(en="We couldn't find that.", ro="Nu am găsit ce cauți."),
    ErrorCode.METHOD_NOT_ALLOWED: Message(
        en="This action isn't available.", ro="Această acțiune nu este disponibilă."
    ),
    ErrorCode.RATE_LIMITED: Message(
        en="Too many attempts. Try again later.",
        ro="Prea multe încercări. Încearcă din nou mai târziu.",
    ),
    ErrorCode.PAYLOAD_TOO_LARGE: Message(
        en="That's too large to send.", ro="Conținutul este prea mare pentru a fi trimis."
    ),
    ErrorCode.SERVICE_UNAVAILABLE: Message(
        en="Halba is unavailable right now. Try again in a moment.",
        ro="Halba nu este disponibilă acum. Încearcă din nou în câteva momente.",
    ),
    ErrorCode.INTERNAL_ERROR: Message(
        en="Something went wrong on our side. Try again.",
        ro="A apărut o problemă la noi. Încearcă din nou.",
    ),
    ErrorCode.IDEMPOTENCY_CONFLICT: Message(
        en="This request was already made and can't be changed.",
        ro="Această cerere a fost deja trimisă și nu mai poate fi schimbată.",
    ),
    ErrorCode.INVALID_STATE: Message(
        en="This has changed in the meantime. Refresh and try again.",
        ro="Datele s-au schimbat între timp. Reîncarcă și încearcă din nou.",
    ),
    ErrorCode.SIGN_IN_CODE_INVALID: Message(
        en="That code is wrong or has expired.", ro="Codul este greșit sau a expirat."
    ),
    ErrorCode.SOCIAL_SIGN_IN_FAILED: Message(
        en="We couldn't confirm that sign-in. Try again, or use your email.",
        ro="Nu am putut confirma autentificarea. Încearcă din nou sau folosește e-mailul.",
    ),
    ErrorCode.EMAIL_SIGN_IN_REQUIRED: Message(
        en="Sign in with an emailed code to confirm this address.",
        ro="Autentifică-te cu un cod primit pe e-mail pentru a confirma adresa.",
    ),
    ErrorCode.TOKEN_EXPIRED: Message(
        en="Code expired – ask the guest to refresh",
        ro="Cod expirat – roagă clientul să îl reîmprospăteze",
    ),
    ErrorCode.TOKEN_USED: Message(
        en="Code already used – ask the guest for a new one",
        ro="Cod deja folosit – cere-i clientului unul nou",
    ),
    ErrorCode.CARD_NOT_FOUND: Message(en="Card not found", ro="Cardul nu a fost găsit"),
    ErrorCode.CARD_BLOCKED: Message(en="This card is blocked", ro="Acest card este blocat"),
    ErrorCode.CARD_IN_USE: Message(
        en="This card is in use at a tap", ro="Acest card este folosit la un robinet"
    ),
    ErrorCode.CARD_ALREADY_LINKED: Message(
        en="This card is already linked to an account", ro="Acest card este deja asociat unui cont"
    ),
    ErrorCode.INSUFFICIENT_BALANCE: Message(en="Not enough balance", ro="Sold insuficient"),
    ErrorCode.TAP_DISABLED: Message(en="This tap is switched off", ro="Acest robinet este oprit"),
    ErrorCode.TAP_HAS_NO_KEG: Message(en="This tap has no keg", ro="Acest robinet nu are butoi"),
    ErrorCode.AGE_VERIFICATION_REQUIRED: Message(
        en="Age verification required", ro="Este necesară verificarea vârstei"
    ),
    ErrorCode.UNDERAGE: Message(
        en="This guest is under the minimum age", ro="Clientul nu are vârsta minimă"
    ),
    ErrorCode.SESSION_ALREADY_OPEN: Message(
        en="This card already has an open session", ro="Acest card are deja o sesiune deschisă"
    ),
    ErrorCode.LAST_MANAGER: Message(
        en="A venue needs at least one manager. Make someone else a manager first.",
        ro="Un local are nevoie de cel puțin un manager. Numește mai întâi alt manager.",
    ),
    ErrorCode.DRINK_LIMIT_REACHED: Message(
        en="Drink limit reached – please see the bar staff",
        ro="Limita de băuturi a fost atinsă – vorbește cu personalul barului",
    ),
}
