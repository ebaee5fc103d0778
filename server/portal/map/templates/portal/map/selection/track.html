{% extends "portal/map/selection/card.html" %}
{% load i18n portal_formats portal_records portal_ui %}
{% block content %}
<p class="secondary user-text">{{ track|track_description }}</p>
<dl class="rows">
  {% include "portal/tracks/time_rows.html" %}
  {% row _("Distance") %}{{ track.distance_m|distance }}{% endrow %}
  {% row _("From") %}{{ track.first_road_ref|default:"–" }}{% endrow %}
  {% row _("To") %}{{ track.last_road_ref|default:"–" }}{% endrow %}
  {% if track.gap_count %}{% row _("Gaps") %}{{ track.gap_count }} ({{ track.gap_distance_m|distance }}){% endrow %}{% endif %}
</dl>
<a class="button button-primary" id="open-selection" href="{% url 'portal:tracks:detail' track.pk %}">{% translate "Open track" %}</a>
{% endblock %}
