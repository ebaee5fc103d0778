{% extends "portal/base.html" %}
{% load i18n portal_map portal_ui %}

{% block title %}{% if form.initial.name %}{% translate "Edit project" %}{% else %}{% translate "New project" %}{% endif %}{% endblock %}
{% block content %}
  {% if form.initial.name %}
    {% url "portal:projects:detail" form.instance.pk as back_url %}
    {% page_header _("Edit project") back_url=back_url back_label=form.initial.name|truncatechars:60 %}{% endpage_header %}
  {% else %}
    {% url "portal:projects:index" as back_url %}
    {% page_header _("New project") back_url=back_url back_label=_("Projects") %}{% endpage_header %}
  {% endif %}
  <div class="map-form">
    <form class="card form" method="post" autocomplete="off">
      {% csrf_token %}
      {% if form.initial.name %}{% include "portal/partials/conflict_check.html" %}{% endif %}
      {% include "portal/partials/form_errors.html" %}
      {{ form.name.as_field_group }}
      <div class="form-row">{{ form.center_lat.as_field_group }}{{ form.center_lon.as_field_group }}</div>
      {{ form.radius_m.as_field_group }}
      {% if form.fields.clients.queryset.exists %}{{ form.clients.as_field_group }}{% endif %}
      <div class="actions">
        <button class="button button-primary">{% translate "Save" %}</button>
        <a class="button" href="{{ back_url }}">{% translate "Cancel" %}</a>
      </div>
    </form>
    {% map _("Position on the map") lat_input="id_center_lat" lon_input="id_center_lon" radius_input="id_radius_m" %}
  </div>
{% endblock %}
