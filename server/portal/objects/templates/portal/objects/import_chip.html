{% load portal_ui %}
{% if job.status == "succeeded" %}{% chip job.get_status_display "success" "mdiCheck" %}
{% elif job.status == "failed" %}{% chip job.get_status_display "error" "mdiAlertCircle" %}
{% elif job.status == "previewed" %}{% chip job.get_status_display "info" "mdiEye" %}
{% else %}{% chip job.get_status_display "brand" "mdiProgressClock" %}
{% endif %}
