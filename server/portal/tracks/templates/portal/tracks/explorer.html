{% load i18n portal_map %}
<section class="card track-explorer">
  {% map _("Track") features=features css_class="map-bleed" %}
  <div class="track-point" role="status"></div>
  <div class="speed-chart">
    <div class="speed-chart-speeds" aria-hidden="true">{% for speed in chart.speed_ticks_kmh %}<span>{{ speed }}</span>{% endfor %}</div>
    <div class="speed-chart-plot">
      <svg viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden="true">
        <path d="M0 0H100M0 50H100M0 100H100"/>
        {% for curve in chart.curves %}<polygon points="{{ curve.area_points }}"/><polyline points="{{ curve.line_points }}"/>{% endfor %}
      </svg>
      <input type="range" min="0" max="{{ duration_s }}" value="{{ elapsed_s }}" aria-label="{% translate 'Time in the track' %}">
    </div>
    <div class="speed-chart-times" aria-hidden="true">{% for tick in chart.time_ticks %}<span>{{ tick|time }}</span>{% endfor %}</div>
  </div>
  <p class="secondary small">{% translate "Speed in km/h. Drag along the chart or click the track to see the time and reference at any point." %}</p>
</section>
