{% extends "portal/map/selection/card.html" %}
{% load i18n portal_formats portal_ui %}
{% block content %}
<dl class="rows">
  {% row _("Radius") %}{{ project.radius_m|distance }}{% endrow %}
  {% row _("Created") %}{{ project.created_at|timestamp }}{% endrow %}
</dl>
<a class="button button-primary" id="open-selection" href="{% url 'portal:projects:detail' project.pk %}">{% translate "Open project" %}</a>
{% endblock %}
