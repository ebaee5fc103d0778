{% extends "portal/base.html" %}
{% load i18n portal_map portal_ui %}

{% block title %}{% translate "Map" %}{% endblock %}
{% block main_class %}page-full{% endblock %}

{% block content %}
<div class="map-page" data-map-page data-server-time="{% now 'c' %}">
  <div class="map-panel">
    <div class="map-panel-top">
      <div class="map-panel-header">
        <h1 id="map-heading">{{ heading }}</h1>
        <div role="status">
          <span data-live-state="connected" hidden>{% chip _("Live") "success" "mdiAccessPoint" %}</span>
          <span data-live-state="disconnected" hidden>{% chip _("Reconnecting") "warning" "mdiAccessPointOff" %}</span>
        </div>
      </div>
      <div id="map-stats" class="stats">{% include "portal/map/panel/stats.html" %}</div>
      <form class="filter-bar map-filters" aria-label="{% translate 'Filters' %}" autocomplete="off">
        {% for field in form %}
          {% if field.widget_type == "select" %}
            <div class="filter"><label class="visually-hidden" for="{{ field.id_for_label }}">{{ field.label }}</label>{{ field }}</div>
          {% endif %}
        {% endfor %}
        <div class="filter-date">
          <div class="filter"><label for="{{ form.start.id_for_label }}">{{ form.start.label }}</label>{{ form.start }}</div>
          <div class="filter"><label for="{{ form.end.id_for_label }}">{{ form.end.label }}</label>{{ form.end }}</div>
        </div>
      </form>
    </div>
    <div id="map-list" class="map-list">{% include "portal/map/panel/list.html" %}</div>
  </div>

  <div class="map-stage">
    <form class="map-search" role="search" autocomplete="off">
      {% icon "mdiMagnify" %}
      <input type="search" maxlength="200" aria-label="{% translate 'Search the map' %}" placeholder="{% translate 'Road, reference or object' %}">
      <div class="map-search-results" aria-live="polite"></div>
    </form>
    <section class="map-selection" aria-label="{% translate 'Selected on the map' %}" tabindex="-1" hidden></section>
    <template id="missing-selection">{% include "portal/map/selection/missing.html" %}</template>
    {% map _("Map") bounds=bounds %}
  </div>
</div>
{% endblock %}
