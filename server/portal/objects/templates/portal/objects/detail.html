{% extends "portal/base.html" %}
{% load i18n portal_formats portal_map portal_ui %}

{% block title %}{{ registry_object.name }}{% endblock %}
{% block content %}
  {% url "portal:objects:index" as index_url %}
  {% page_header registry_object.name subtitle=registry_object.kind_name back_url=index_url back_label=_("Objects") %}
    {% if user.role == "supervisor" %}
      <button class="button button-danger-text" type="button" data-open-dialog="delete">{% icon "mdiDeleteOutline" %}{% translate "Delete" %}</button>
      <a class="button" href="{% url 'portal:objects:edit' registry_object.pk %}">{% icon "mdiPencil" %}{% translate "Edit" %}</a>
      <a class="button button-primary" href="{% url 'portal:workorders:create' %}?object={{ registry_object.pk }}">{% icon "mdiPlus" %}{% translate "New work order" %}</a>
    {% endif %}
  {% endpage_header %}
  <div class="columns">
    <div class="stack">
      <div class="detail-map">{% map _("Position on the map") features=features %}</div>
      {% card _("Work history") %}
        {% if page.rows %}
          {% include "portal/objects/timeline.html" %}
        {% else %}
          <p class="secondary">{% translate "Nothing is registered on this object yet. Findings and finished work appear here." %}</p>
        {% endif %}
      {% endcard %}
    </div>
    <div class="stack">
      {% card _("Details") %}
        <dl class="rows">
          {% row _("Road reference") %}{{ registry_object.road_ref|default:"–" }}{% endrow %}
          {% row _("Coordinates") %}{{ registry_object.lat|floatformat:"5u" }}, {{ registry_object.lon|floatformat:"5u" }}{% endrow %}
          {% if registry_object.external_id %}{% row _("Object id") %}{{ registry_object.external_id }}{% endrow %}{% endif %}
          {% row _("Last work") %}{{ registry_object.last_work_at|timestamp }}{% endrow %}
        </dl>
      {% endcard %}
      {% if orders %}
        {% card _("Work orders") %}
          {% include "portal/workorders/order_list.html" %}
          {% if order_count > orders|length %}
            <p class="secondary small">{% blocktranslate with listed_count=orders|length %}Showing {{ listed_count }} of {{ order_count }} work orders.{% endblocktranslate %}</p>
          {% endif %}
        {% endcard %}
      {% endif %}
      {% if attributes %}
        {% card _("Attributes") %}
          <dl class="rows">{% for name, value in attributes %}{% row name %}{{ value|default:"–" }}{% endrow %}{% endfor %}</dl>
        {% endcard %}
      {% endif %}
    </div>
  </div>
  {% if user.role == "supervisor" %}
    {% url "portal:objects:delete" registry_object.pk as delete_url %}
    {% dialog "delete" _("Delete the object?") delete_url _("Delete") %}
      <p>{% translate "It is removed from the registry, the phones and every open work order. Its registrations are kept." %}</p>
    {% enddialog %}
  {% endif %}
{% endblock %}
