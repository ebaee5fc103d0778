{% load i18n portal_licences portal_ui %}
{% with status=person.licence_status %}
  {% if status == "missing" %}{% chip status.label "neutral" "mdiMinusCircleOutline" %}
  {% elif status == "revoked" %}{% chip status.label "error" "mdiCancel" %}
  {% elif status == "expired" %}{% chip status.label "error" "mdiCalendarRemove" %}
  {% elif person.licence|is_expiring %}{% chip _("Expires soon") "warning" "mdiClockAlertOutline" %}
  {% else %}{% chip status.label "success" "mdiCheck" %}{% endif %}
{% endwith %}
