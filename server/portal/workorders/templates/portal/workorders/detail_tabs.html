{% load humanize i18n portal_ui %}
<section class="card" id="order-tabs">
  {% if tabs %}
    <nav class="tabs order-tabs" aria-label="{% translate 'Work order' %}" hx-target="#order-tabs" hx-select="#order-tabs" hx-swap="outerHTML" hx-replace-url="true">
      {% for tab in tabs %}
        <a id="tab-{{ tab.key }}" href="?tab={{ tab.key }}" hx-get="?tab={{ tab.key }}"{% if tab.key == current_tab %} aria-current="true"{% endif %}>
          {{ tab.label }} <span class="tab-count">{{ tab.row_count|intcomma }}</span>
        </a>
      {% endfor %}
    </nav>
  {% endif %}
  {% if current_tab == "entries" %}
    {% include "portal/objects/timeline.html" with shows_objects=True %}
  {% elif current_tab == "findings" %}
    {% include "portal/objects/timeline.html" with shows_resolution=True %}
  {% elif current_tab == "objects" %}
    {% include "portal/workorders/detail_objects.html" %}
  {% elif current_tab == "tracks" %}
    {% include "portal/workorders/detail_tracks.html" %}
  {% else %}
    {% empty_state "mdiMapMarkerPath" _("No objects or tracks") _("Tracks that the driver records for this order appear here.") %}
      {% if user.role == "supervisor" %}<a class="button" href="{% url 'portal:workorders:edit' order.pk %}">{% icon "mdiPlus" %}{% translate "Add objects" %}</a>{% endif %}
    {% endempty_state %}
  {% endif %}
</section>
