{% extends "portal/base.html" %}
{% load humanize i18n l10n portal_formats portal_ui %}

{% block title %}{% translate "Tracks" %}{% endblock %}

{% block content %}
{% page_header _("Tracks") subtitle=_("Where and when the vehicles have driven") %}{% endpage_header %}
{% include "portal/partials/filter_bar.html" %}

<div id="results" class="stack">
  {% if form.shows_deleted %}
    {% alert "warning" %}{% translate "Their drivers deleted these tracks. Only supervisors can see them." %}{% endalert %}
  {% endif %}
  {% if page.rows %}
    <div class="track-totals">
      {% stat total_distance_m|distance _("Total distance") %}
      {% stat total_duration|elapsed _("Total time") %}
      <dl class="card activity-totals">
        {% for activity in activity_totals %}
          <div>
            <dt class="secondary small">{{ activity.label }}</dt>
            <dd><strong>{{ activity.distance_m|distance }}</strong></dd>
            <dd><progress aria-hidden="true" value="{{ activity.distance_m|unlocalize }}" max="{{ total_distance_m|unlocalize }}"></progress></dd>
          </div>
        {% endfor %}
      </dl>
    </div>
    {% card %}
      <div class="card-header">
        <h2>{% blocktranslate count counter=track_count with total=track_count|intcomma %}{{ total }} track{% plural %}{{ total }} tracks{% endblocktranslate %}</h2>
        {% include "portal/partials/export_menu.html" with url_name="portal:tracks:export" has_gpx=True %}
      </div>
      {% include "portal/tracks/table.html" %}
      {% include "portal/partials/pagination.html" %}
    {% endcard %}
  {% else %}
    {% card %}
      {% if form.is_filtered %}
        {% include "portal/partials/no_matches.html" with title=_("No tracks match") %}
      {% else %}
        {% empty_state "mdiMapMarkerPath" _("No tracks yet") _("A track appears here soon after a driver presses Start in the app.") %}{% endempty_state %}
      {% endif %}
    {% endcard %}
  {% endif %}
</div>
{% endblock %}
