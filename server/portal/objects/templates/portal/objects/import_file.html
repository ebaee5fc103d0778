{% extends "portal/objects/import_base.html" %}
{% load i18n portal_ui %}

{% block fields %}
  {{ form.file.as_field_group }}
  {{ form.default_kind.as_field_group }}
  {% include "portal/objects/kind_suggestions.html" %}
{% endblock %}
{% block help %}
  {% card _("Column names") %}
    <p class="secondary">{% translate "A contract’s object report from NVDB works as it is. Your own file needs at least a position and a type for each object." %}</p>
    <dl class="rows">
      {% row _("Position") %}{% translate "Road reference, Latitude and Longitude, or East and North" %}{% endrow %}
      {% row _("Object") %}{% translate "Name, Object type and Id" %}{% endrow %}
      {% row _("Attributes") %}{% translate "All other columns" %}{% endrow %}
    </dl>
  {% endcard %}
{% endblock %}
