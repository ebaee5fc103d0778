{% extends "portal/objects/import_base.html" %}
{% load i18n %}

{% block fields %}
  {{ form.type_ids.as_field_group }}
  <p class="secondary">{% translate "Fill in at least one of the three areas." %}</p>
  <div class="form-row">{{ form.county.as_field_group }}{{ form.municipality.as_field_group }}</div>
  {{ form.contract_area.as_field_group }}
{% endblock %}
