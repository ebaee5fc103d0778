from portal.tests.access.rules import PUBLIC, SIGNED_IN, Rule

RULES = [
    Rule("/portal/sign-in", PUBLIC),
    Rule("/portal/sign-out", PUBLIC, "post"),
    Rule("/portal/password-reset", PUBLIC),
    Rule("/portal/password-reset", PUBLIC, "post", {"email": "{field_worker.email}"}),
    Rule("/portal/password-reset/sent", PUBLIC),
    Rule("/portal/password-reset/done", PUBLIC),
    Rule("/portal/password/unknown/invalid", PUBLIC),
    Rule("/portal/account", SIGNED_IN),
    Rule("/portal/account/password", SIGNED_IN),
]
