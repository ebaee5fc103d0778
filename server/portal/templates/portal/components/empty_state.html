{% load portal_ui %}
<div class="empty-state">
  <span class="empty-state-icon">{% icon icon %}</span>
  <h2>{{ title }}</h2>
  {% if message %}<p class="secondary">{{ message }}</p>{% endif %}
  <div class="actions">{{ actions }}</div>
</div>
