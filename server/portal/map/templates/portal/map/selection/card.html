{% load i18n portal_ui %}
<div class="map-selection-header">
  <h2>{% block heading %}{{ title }}{% endblock %}</h2>
  <button type="button" class="icon-button" id="close-selection" aria-label="{% translate 'Close' %}">{% icon "mdiClose" %}</button>
</div>
{% block content %}{% endblock %}
