{% extends "portal/public.html" %}

{% block content %}
  <div class="empty-state">
    <span class="empty-state-icon">{% block icon %}{% endblock %}</span>
    <h1>{% block heading %}{% endblock %}</h1>
    <p class="secondary">{% block message %}{% endblock %}</p>
    <div class="actions">{% block actions %}{% endblock %}</div>
  </div>
{% endblock %}
