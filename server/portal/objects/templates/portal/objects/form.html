{% extends "portal/base.html" %}
{% load i18n portal_map portal_ui %}

{% block title %}{% if registry_object %}{% translate "Edit object" %}{% else %}{% translate "New object" %}{% endif %}{% endblock %}
{% block content %}
  {% if registry_object %}
    {% url "portal:objects:detail" registry_object.pk as back_url %}
    {% page_header _("Edit object") back_url=back_url back_label=registry_object.name|truncatechars:60 %}{% endpage_header %}
  {% else %}
    {% url "portal:objects:index" as back_url %}
    {% page_header _("New object") back_url=back_url back_label=_("Objects") %}{% endpage_header %}
  {% endif %}
  <div class="map-form">
    <form class="card form" method="post" autocomplete="off">
      {% csrf_token %}
      {% if registry_object %}{% include "portal/partials/conflict_check.html" %}{% endif %}
      {% include "portal/partials/form_errors.html" %}
      {{ form.name.as_field_group }}
      {{ form.kind.as_field_group }}
      {% include "portal/objects/kind_suggestions.html" %}
      {{ form.road_ref.as_field_group }}
      <div class="form-row">{{ form.lat.as_field_group }}{{ form.lon.as_field_group }}</div>
      {{ form.attributes.as_field_group }}
      <div class="actions">
        <button class="button button-primary">{% translate "Save" %}</button>
        <a class="button" href="{{ back_url }}">{% translate "Cancel" %}</a>
      </div>
    </form>
    {% map _("Position on the map") lat_input="id_lat" lon_input="id_lon" reference_input="id_road_ref" %}
  </div>
{% endblock %}
