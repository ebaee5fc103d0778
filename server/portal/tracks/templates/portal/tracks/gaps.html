{% load i18n portal_formats portal_ui %}
{% card %}
  <div class="card-header"><h2>{% translate "Gaps" %}</h2><strong>{{ track.gap_count }} ({{ track.gap_distance_m|distance }})</strong></div>
  <p class="secondary small">
    {% translate "More than a minute without a position, as in a tunnel. A gap is dashed on the map and counts as a straight line in the distance." %}
    {% if gaps|length < track.gap_count %}{% translate "The longest are listed." %}{% endif %}
  </p>
  <ul class="list">
    {% for gap in gaps %}
      <li class="media">
        <div class="media-body">
          <strong>{{ gap.distance_m|distance }}</strong>
          <span class="secondary">{{ gap.first_road_ref|default:_("Not on road network") }}</span>
        </div>
        <button type="button" class="time-button" data-seq="{{ gap.first_seq }}">{{ gap.started_at|time }}–{{ gap.ended_at|time }}</button>
      </li>
    {% endfor %}
  </ul>
{% endcard %}
