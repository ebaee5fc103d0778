{% extends "portal/base.html" %}
{% load humanize i18n portal_ui %}

{% block title %}{% translate "Registrations" %}{% endblock %}

{% block content %}
{% page_header _("Registrations") subtitle=_("Findings and work performed, with position, time and photos") %}
  <a class="button" href="{% url 'portal:registrations:photos' %}">{% icon "mdiCamera" %}{% translate "Photos without a registration" %}</a>
{% endpage_header %}
{% include "portal/partials/filter_bar.html" %}

<div id="results" class="stack" data-selection>
  {% if form.shows_deleted %}
    {% alert "warning" %}{% translate "Their authors deleted these registrations. Only supervisors can see them." %}{% endalert %}
  {% endif %}
  {% if page.rows %}
    <form class="card" method="post" action="{% url 'portal:workorders:create' %}">
      {% csrf_token %}
      <div class="card-header">
        <h2>
          {% with total=page.row_count|intcomma suffix=page.is_count_capped|yesno:"+," %}
            {% blocktranslate count counter=page.row_count %}{{ total }}{{ suffix }} registration{% plural %}{{ total }}{{ suffix }} registrations{% endblocktranslate %}
          {% endwith %}
        </h2>
        <div class="actions">
          {% if can_order %}
            <button class="button button-primary" data-needs-selection disabled>
              {% icon "mdiClipboardPlus" %}<span>{% translate "Make work order" %} (<span data-selection-count>0</span>)</span>
            </button>
          {% endif %}
          {% include "portal/partials/export_menu.html" with url_name="portal:registrations:export" %}
        </div>
      </div>
      {% include "portal/registrations/table.html" %}
      {% include "portal/partials/pagination.html" %}
    </form>
  {% else %}
    {% card %}
      {% if form.is_filtered %}
        {% include "portal/partials/no_matches.html" with title=_("No registrations match") %}
      {% else %}
        {% empty_state "mdiMapMarker" _("No registrations yet") _("Field workers make registrations in the app. They appear here when the phone has synced.") %}{% endempty_state %}
      {% endif %}
    {% endcard %}
  {% endif %}
</div>
{% endblock %}
