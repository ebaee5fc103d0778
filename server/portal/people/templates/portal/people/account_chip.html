{% load i18n portal_ui %}
{% if not person.is_active %}
  {% chip _("Deactivated") "neutral" "mdiAccountOff" %}
{% elif person.has_usable_password %}
  {% translate "In use" context "account" as label %}{% chip label "brand" "mdiAccountCheck" %}
{% else %}
  {% chip _("Invited") "info" "mdiEmailOutline" %}
{% endif %}
