"""A valid request for every route. A `{name}` is filled from the values of a populated studio."""

from rondo.models.users import Role
from tests.support.accounts import PASSWORD, build_image
from tests.support.clients import build_client_rows, build_csv
from tests.support.populated_studio import CARD
from tests.support.route_requests import RouteCase
from tests.support.sepa import CREDITOR, MANDATE, SWISS_ACCOUNT, build_return, build_statement

NEW_PASSWORD = "another horse battery"
PHOTO = build_image()
REASON = {"reason": "Goodwill"}
PERSON = {"name": "Noé Petit", "email": "noe@example.com", "phone": "0612345678"}
DAY_RANGE = {"firstDay": "2027-01-12", "lastDay": "2027-01-20"}
DAY_RANGE_QUERY = "firstDay=2027-01-12&lastDay=2027-01-20"
EVENT = {
    "categoryId": "{category}",
    "title": "Pilates",
    "description": "Bring a mat",
    "location": "Room 2",
    "instructorName": "Inès",
    "startAt": "2027-01-13T17:00:00Z",
    "durationMin": 45,
    "capacity": 12,
    "cutoffHours": 3,
}
RECURRENCE = {"recurrence": {"weekdays": [3], "intervalWeeks": 1, "lastDay": "2027-02-10"}}
PRODUCT = {"name": "Offer", "description": "", "priceCents": 900, "categoryIds": ["{category}"]}
PACK = PRODUCT | {"type": "pack", "credits": 3, "validityDays": 30, "oncePerClient": True}
PLAN = PRODUCT | {
    "type": "subscription",
    "billingPeriod": "week",
    "minCommitmentPeriods": 2,
    "weeklyBookingLimit": 2,
    "cancelNoticeDays": 3,
    "allowsClientPause": True,
    "status": "published",
}
IMPORT_OPTIONS = {
    "mapping": [{"index": 0, "field": "name"}, {"index": 3, "field": "credits"}],
    "dateOrder": "day_first",
    "defaultValidityDays": 90,
    "addToExistingCredits": False,
}
STUDIO = {
    "name": "Alma 2",
    "timezone": "Europe/Lisbon",
    "address": "1 rue Haute",
    "legalName": "Alma SARL",
    "taxNumber": "FR123",
    "vatBasisPoints": 2000,
    "vatExemptionText": "",
}
SIGN_UP = PERSON | {"password": PASSWORD, "role": "coach", "locale": "fr"}
BOOKING = {"eventId": "{open_event}", "clientId": "{client}", "entitlementId": "{entitlement}"}
CHECKOUT = {"methodId": "{card}", "amountCents": 7500}
SUBSCRIPTION_PATH = "/billing/subscriptions/{subscription}"

# Each entry is a request line, or a request line with a JSON body or the bytes of a file.
PUBLIC_REQUESTS = [
    ("POST /auth/signup", SIGN_UP | {"studioName": "Noé Yoga", "timezone": "Europe/Paris"}),
    ("POST /auth/signin", {"email": "{email}", "password": PASSWORD}),
    ("POST /auth/password-reset/code", {"email": "{email}"}),
    (
        "POST /auth/password-reset",
        {"email": "{email}", "code": "{reset_code}", "password": NEW_PASSWORD},
    ),
    "GET /join-codes/{join_code}",
]
COACH_AND_CLIENT_REQUESTS = [
    "POST /auth/signout",
    "GET /me",
    ("PATCH /me", {"name": "Noé Petit", "phone": "0612345678", "locale": "de"}),
    "DELETE /me",
    "GET /me/export",
    "GET /me/deletion-preview",
    "POST /me/email-verification/code?keepsUsableCode=true",
    ("POST /me/email-verification", {"code": "{verification_code}"}),
    ("PUT /me/password", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}),
    ("PUT /me/email", {"email": "noe@example.com", "currentPassword": PASSWORD}),
    ("PUT /me/photo", PHOTO),
    "DELETE /me/photo",
    "GET /me/calendar-feed",
    "POST /me/calendar-feed",
    "DELETE /me/calendar-feed",
    "GET /me/notifications",
    "GET /me/notifications/unread-count",
    "POST /me/notifications/{notification}/read",
    ("POST /me/notifications/read", {"until": "2027-01-12T00:00:00Z"}),
    "GET /me/notification-preferences",
    ("PUT /me/notification-preferences/payments", {"isEmailEnabled": False}),
    "GET /studios",
    "GET /categories?studioId={studio}",
    "GET /closures?studioId={studio}",
    "GET /events?studioId={studio}&from=2027-01-11&to=2027-01-25",
    "GET /events?studioId={studio}&categoryId={category}",
    "GET /events/{booked_event}",
    "GET /events/{open_event}/booking-options?clientId={client}",
    ("POST /bookings", BOOKING),
    "POST /bookings/{booking}/cancel",
    "GET /entitlements/{entitlement}",
    "GET /products?studioId={studio}",
    "GET /products/{pack}",
    "GET /billing/quote?productId={unsold_plan}",
    "GET /purchases/{purchase}",
    "GET /purchases/{purchase}/options",
    "GET /purchases/{purchase}/receipts",
    f"GET {SUBSCRIPTION_PATH}",
    f"GET {SUBSCRIPTION_PATH}/pause-preview?{DAY_RANGE_QUERY}",
    (f"POST {SUBSCRIPTION_PATH}/pauses", DAY_RANGE | REASON),
    f"DELETE {SUBSCRIPTION_PATH}/pauses/{{pause}}",
    "GET /sepa/countries?locale=fr",
    "GET /sepa/mandate-offer?studioId={studio}",
    "GET /sepa/mandates/{mandate}",
]
CLIENT_REQUESTS = [
    ("POST /studios/join", {"joinCode": "{join_code}"}),
    "GET /me/bookings?studioId={studio}",
    "GET /me/entitlements?studioId={studio}",
    "GET /me/purchases?studioId={studio}",
    "GET /me/subscriptions?studioId={studio}",
    "GET /me/standing-bookings?studioId={studio}",
    "GET /me/waitlist?studioId={studio}",
    "GET /me/reminders",
    "POST /events/{full_event}/waitlist",
    "DELETE /events/{full_event}/waitlist",
    ("POST /standing-bookings", {"eventId": "{series_event}"}),
    "DELETE /standing-bookings/{standing_booking}",
    "GET /billing/methods?studioId={studio}",
    ("POST /billing/methods?studioId={studio}", CARD),
    ("POST /billing/methods?studioId={studio}", MANDATE | SWISS_ACCOUNT),
    "POST /billing/methods/{card}/default",
    "DELETE /billing/methods/{card}?replacementId={mandate}",
    ("POST /billing/charges", CHECKOUT | {"productId": "{pack}"}),
    ("POST /billing/subscriptions", CHECKOUT | {"productId": "{unsold_plan}"}),
    ("POST /billing/purchases/{owed_purchase}/pay", {"methodId": "{card}"}),
    ("POST /billing/subscriptions/{overdue_subscription}/pay", {"methodId": "{card}"}),
    (f"PUT {SUBSCRIPTION_PATH}/method", {"methodId": "{mandate}"}),
    f"GET {SUBSCRIPTION_PATH}/cancellation-preview",
    f"POST {SUBSCRIPTION_PATH}/cancel",
    "POST /billing/subscriptions/{cancelling_subscription}/keep",
    "POST /purchases/{purchase}/withdrawal",
]
COACH_REQUESTS = [
    ("PATCH /studios/{studio}", STUDIO),
    "POST /studios/{studio}/join-code",
    "GET /studios/{studio}/checklist",
    ("PATCH /studios/{studio}/checklist", {"isJoinCodeShared": True, "isChecklistDismissed": True}),
    ("PUT /studios/{studio}/photo", PHOTO),
    "DELETE /studios/{studio}/photo",
    "GET /timezones?locale=fr",
    ("POST /categories", {"name": "Pilates", "color": "#112233"}),
    ("PATCH /categories/{category}", {"name": "Barre", "color": "#112233", "archived": False}),
    ("PUT /categories/order", {"categoryIds": ["{category}"]}),
    ("PUT /categories/{category}/photo", PHOTO),
    "DELETE /categories/{category}/photo",
    ("POST /events", EVENT | RECURRENCE),
    ("PATCH /events/{booked_event}", EVENT),
    (
        "PATCH /events/{series_event}",
        EVENT | RECURRENCE | {"scope": "following", "allowCancellation": True},
    ),
    ("POST /events/{booked_event}/cancel", {"scope": "single"}),
    "GET /events/{series_event}/series",
    "GET /events/{booked_event}/roster",
    "POST /events/{booked_event}/check-in",
    ("POST /events/{booked_event}/messages", {"text": "Bring a mat", "includeWaitlist": True}),
    (
        "POST /events/{open_event}/walk-ins",
        {"clientId": "{client}", "entitlementId": "{entitlement}"},
    ),
    ("POST /bookings/{booking}/cancel", {"refundCredit": False}),
    ("PUT /bookings/{booking}/attendance", {"status": "attended"}),
    f"GET /closures/preview?{DAY_RANGE_QUERY}",
    ("POST /closures", DAY_RANGE | REASON),
    "DELETE /closures/{closure}",
    ("POST /products", PACK),
    ("POST /products", PLAN),
    ("PATCH /products/{unsold_pack}", PACK),
    ("PATCH /products/{plan}", PLAN),
    "DELETE /products/{unsold_pack}",
    "GET /clients",
    "GET /clients?search=name",
    ("POST /clients", PERSON | {"sendInvitation": True}),
    "GET /clients/{client}",
    ("PUT /clients/{added_client}", PERSON),
    "DELETE /clients/{added_client}",
    "POST /clients/{added_client}/invite",
    "GET /clients/{client}/actions",
    "GET /clients/{client}/bookings",
    "GET /clients/{client}/entitlements",
    "GET /clients/{client}/purchases",
    "GET /clients/{client}/subscriptions",
    ("PUT /clients/{client}/note", {"note": "Knee injury"}),
    ("POST /clients/{client}/credit-grants", REASON | {"credits": 2, "validUntil": "2027-06-30"}),
    (
        "POST /clients/{client}/sales",
        REASON | {"productId": "{pack}", "paymentKind": "cash", "amountCents": 7000},
    ),
    ("POST /entitlements/{entitlement}/adjustments", REASON | {"creditsDelta": 1}),
    ("POST /entitlements/{entitlement}/extensions", REASON | {"validUntil": "2027-06-30"}),
    "GET /client-invitations/pending",
    "POST /client-invitations/send",
    ("POST /client-imports", build_csv(build_client_rows(2))),
    ("POST /client-imports/{import}/preview", IMPORT_OPTIONS),
    ("POST /client-imports/{import}/apply", IMPORT_OPTIONS | {"sendInvitations": True}),
    "GET /client-imports/{import}/progress",
    ("POST /purchases/{owed_purchase}/settle", REASON | {"paymentKind": "cash"}),
    ("POST /purchases/{purchase}/refund", REASON | {"method": "card", "endsSubscription": False}),
    ("POST /purchases/{withdrawn_purchase}/withdrawal/decline", REASON),
    f"GET {SUBSCRIPTION_PATH}/ending-preview",
    (f"POST {SUBSCRIPTION_PATH}/end", REASON | {"atPeriodEnd": False}),
    "GET /insights?period=year",
    "GET /insights/attention",
    *(f"GET /insights/attention/{kind}" for kind in ("overdue", "withdrawals", "lapsed")),
    *(f"GET /exports/{kind}" for kind in ("clients", "sales", "attendance")),
    "GET /sepa/creditor",
    ("PUT /sepa/creditor", CREDITOR | {"bic": "PSSTFRPPXXX"}),
    "GET /sepa/ready-debits",
    "GET /sepa/debits",
    "GET /sepa/debits?batchId={sent_batch}",
    "GET /sepa/batches",
    "POST /sepa/batches",
    "GET /sepa/batches/{sent_batch}",
    "GET /sepa/batches/{unsent_batch}/file",
    "POST /sepa/batches/{unsent_batch}/mark-sent",
    "POST /sepa/batches/{unsent_batch}/discard",
    "POST /sepa/batches/{sent_batch}/reject",
    "GET /sepa/return-reasons",
    ("POST /sepa/returns/preview", build_statement(build_return("{debit_reference}"))),
    ("POST /sepa/returns", {"returns": [{"debitId": "{debit}", "code": "AM04"}]}),
]


def build_cases(requests, *roles):
    entries = [(entry, None) if isinstance(entry, str) else entry for entry in requests]
    return [RouteCase(role, *line.split(), body) for line, body in entries for role in roles]


PUBLIC_CASES = build_cases(PUBLIC_REQUESTS, Role.CLIENT)
PRIVATE_CASES = [
    *build_cases(COACH_AND_CLIENT_REQUESTS, Role.COACH, Role.CLIENT),
    *build_cases(CLIENT_REQUESTS, Role.CLIENT),
    *build_cases(COACH_REQUESTS, Role.COACH),
]
ALL_CASES = PUBLIC_CASES + PRIVATE_CASES
