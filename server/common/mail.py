from smtplib import SMTPRecipientsRefused
from typing import Any

from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import translation

PERMANENT_SMTP_CODE = 500


def send_template_mail(
    directory: str, name: str, context: dict[str, Any], *, address: str, language: str
) -> bool:
    """Sends `<directory>/<language>/<name>_subject.txt` and `_body.txt` as plain text.

    Returns False if the server refuses `address` permanently. Other failures raise OSError.
    """
    with translation.override(language):
        subject = render_to_string(f"{directory}/{language}/{name}_subject.txt", context)
        body = render_to_string(f"{directory}/{language}/{name}_body.txt", context)
    try:
        send_mail(" ".join(subject.split()), body, None, [address])
    except SMTPRecipientsRefused as error:
        if any(code < PERMANENT_SMTP_CODE for code, _ in error.recipients.values()):
            raise
        return False
    return True
