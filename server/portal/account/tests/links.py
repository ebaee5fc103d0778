import re

NEW_PASSWORD = "gravel-and-salt"
NEW_PASSWORD_FIELDS = {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD}


def extract_link(mail):
    return re.search(r"\S+/portal/password/\S+", mail.body)[0]


def set_password(client, mail, fields=NEW_PASSWORD_FIELDS):
    return client.post(client.get(extract_link(mail)).url, fields)
