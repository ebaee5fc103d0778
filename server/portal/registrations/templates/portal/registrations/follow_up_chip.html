{% load portal_ui %}
{% if registration.resolved_at %}{% chip _("Resolved") "success" "mdiCheck" %}{% else %}{% chip _("In a work order") "info" "mdiClipboardClock" %}{% endif %}
