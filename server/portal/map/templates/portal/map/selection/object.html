{% extends "portal/map/selection/card.html" %}
{% load i18n portal_formats portal_ui %}
{% block content %}
<dl class="rows">
  {% row _("Type") %}{{ registry_object.kind_name }}{% endrow %}
  {% row _("Reference") %}{{ registry_object.road_ref|default:"–" }}{% endrow %}
  {% row _("Last work") %}{{ registry_object.last_work_at|timestamp }}{% endrow %}
</dl>
<a class="button button-primary" id="open-selection" href="{% url 'portal:objects:detail' registry_object.pk %}">{% translate "Open object" %}</a>
{% endblock %}
