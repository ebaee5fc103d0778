{% extends "portal/base.html" %}
{% load humanize i18n portal_formats portal_records portal_ui %}

{% block title %}{{ track.name }}{% endblock %}

{% block content %}
{% url "portal:tracks:index" as back_url %}
{% page_header track.name subtitle=track|track_description back_url=back_url back_label=_("Tracks") %}
  {% if user.role == "supervisor" and not track.deleted %}
    <button type="button" class="button" data-open-dialog="change-project">{% icon "mdiFolderMove" %}{% translate "Change project" %}</button>
    {% url "portal:tracks:project" track.pk as project_url %}
    {% dialog "change-project" _("Change project") project_url _("Save") variant="primary" %}{{ project_form }}{% enddialog %}
    {% url "portal:coverage:create" as route_url %}
    {% if page.rows %}<a class="button" href="{{ route_url }}?track={{ track.pk }}">{% icon "mdiRoutes" %}{% translate "Make a route" %}</a>{% endif %}
  {% endif %}
  {% if features %}<a class="button" href="{% url 'portal:tracks:gpx' track.pk %}" download>{% icon "mdiDownload" %}{% translate "Download GPX" %}</a>{% endif %}
{% endpage_header %}

{% if track.deleted %}
  {% alert "warning" %}{% translate "The driver deleted this track. Only supervisors can see it." %}{% endalert %}
{% elif track.state == "recording" %}
  {% alert "info" %}
    {% translate "The vehicle is still recording." %}
    <a href="{% url 'portal:map:index' %}?selected=track:{{ track.pk }}">{% translate "Follow it on the map" %}</a>
  {% endalert %}
{% elif track.state == "stopped" %}
  {% alert "info" %}{% translate "The phone has not uploaded every position yet, so the figures will grow." %}{% endalert %}
{% elif track.state == "interrupted" %}
  {% alert "warning" %}{% translate "The phone never reported Stop. The track ends at the last position that arrived." %}{% endalert %}
{% endif %}

<div class="stats track-stats">
  {% stat track.distance_m|distance _("Distance") %}
  {% stat track.duration|elapsed _("Duration") %}
  {% stat average_speed_kmh|floatformat:0 _("Average speed (km/h)") %}
  {% stat top_speed_kmh|floatformat:0 _("Top speed (km/h)") %}
</div>

<div class="columns track-columns"{% if features %} data-track-explorer data-point-url="{% url 'portal:tracks:point' track.pk %}"{% endif %}>
  <div class="stack">
    {% if features %}
      {% include "portal/tracks/explorer.html" %}
      {% include "portal/tracks/stretches.html" %}
    {% else %}
      {% card %}{% empty_state "mdiCrosshairsOff" _("No positions yet") _("Positions appear when the phone has GPS and a connection.") %}{% endempty_state %}{% endcard %}
    {% endif %}
  </div>
  <div class="stack">
    {% card %}
      <div class="card-header"><h2>{% translate "Details" %}</h2>{% track_state_chip track %}</div>
      <dl class="rows">
        {% include "portal/tracks/time_rows.html" %}
        {% row _("From") %}{{ track.first_road_ref|default:"–" }}{% endrow %}
        {% row _("To") %}{{ track.last_road_ref|default:"–" }}{% endrow %}
        {% row _("Activity") %}{{ track.get_activity_display }}{% endrow %}
        {% row _("Vehicle") %}{{ track.vehicle_name|default:"–" }}{% endrow %}
        {% row _("Person") %}{{ track.created_by }}{% endrow %}
        {% row _("GPS points") %}{{ track.point_count|intcomma }}{% endrow %}
        {% include "portal/registrations/link_rows.html" with record=track %}
      </dl>
    {% endcard %}
    {% if user.role == "supervisor" and project_changes %}{% include "portal/tracks/project_changes.html" %}{% endif %}
    {% if gaps %}{% include "portal/tracks/gaps.html" %}{% endif %}
  </div>
</div>
{% endblock %}
