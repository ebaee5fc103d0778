{% load portal_ui %}
<div class="alert tone-{{ tone }}"{% if tone == "error" %} role="alert"{% endif %}>
  {% if tone == "success" %}{% icon "mdiCheckCircle" %}{% elif tone == "info" %}{% icon "mdiInformation" %}{% else %}{% icon "mdiAlertCircle" %}{% endif %}
  <div>{{ content }}</div>
</div>
