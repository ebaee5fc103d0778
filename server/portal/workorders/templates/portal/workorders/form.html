{% extends "portal/base.html" %}
{% load i18n portal_ui %}

{% block title %}{% if order %}{% translate "Edit work order" %}{% else %}{% translate "New work order" %}{% endif %}{% endblock %}
{% block content %}
  {% if order %}
    {% url "portal:workorders:detail" order.pk as back_url %}
    {% page_header _("Edit work order") back_url=back_url back_label=order.title|truncatechars:60 %}{% endpage_header %}
  {% else %}
    {% url "portal:workorders:index" as back_url %}
    {% page_header _("New work order") back_url=back_url back_label=_("Work orders") %}{% endpage_header %}
  {% endif %}
  {% include "portal/partials/form_errors.html" %}
  {% if order.completed_at %}{% alert %}{% translate "This order is completed. Adding an object opens it again." %}{% endalert %}{% endif %}
  {% if not form.fields.assignee.queryset.exists %}
    {% alert "warning" %}{% translate "An order needs a field worker." %} <a href="{% url 'portal:people:invite' %}">{% translate "Invite person" %}</a>{% endalert %}
  {% endif %}
  <div class="order-editor">
    <form class="card form" id="order-form" method="post" autocomplete="off">
      {% csrf_token %}
      {% if order %}{% include "portal/partials/conflict_check.html" %}{% endif %}
      {{ form.registry_objects }}
      {# Rendered from the findings that still exist, so that a deleted one blocks only one attempt. #}
      <input type="hidden" name="findings" value="{{ finding_ids|join:',' }}">
      {{ form.title.as_field_group }}
      <div class="form-row">{{ form.assignee.as_field_group }}{{ form.due_date.as_field_group }}</div>
      {{ form.project.as_field_group }}
      {{ form.description.as_field_group }}
    </form>
    <div class="stack">
      {% if findings %}{% include "portal/workorders/form_findings.html" %}{% endif %}
      {% include "portal/workorders/picker.html" %}
    </div>
  </div>
  <div class="actions order-actions">
    <button class="button button-primary" form="order-form">{% if order %}{% translate "Save" %}{% else %}{% icon "mdiSend" %}{% translate "Assign order" %}{% endif %}</button>
    <a class="button" href="{{ back_url }}">{% translate "Cancel" %}</a>
  </div>
{% endblock %}
