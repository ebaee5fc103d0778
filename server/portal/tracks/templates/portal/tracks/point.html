{% load i18n %}
<dl>
  <div><dt>{% translate "Time" %}</dt> <dd>{{ point.recorded_at|date:"SHORT_DATE_FORMAT" }}, {{ point.recorded_at|time:"H:i:s" }}</dd></div>
  <div><dt>{% translate "Road reference" %}</dt> <dd>{{ point.road_ref|default:_("Not on road network") }}</dd></div>
  <div><dt>{% translate "Speed" %}</dt> <dd>{% if speed_kmh is None %}–{% else %}{{ speed_kmh }} {% translate "km/h" %}{% endif %}</dd></div>
</dl>
<div class="actions small">
  <span class="secondary">{% translate "Passed this point at" %}</span>
  {% for passage in passages %}
    <button type="button" class="time-button" id="passage-{{ forloop.counter }}" data-seq="{{ passage.seq }}"{% if passage == point %} aria-current="true"{% endif %}>{{ passage.recorded_at|time }}</button>
  {% endfor %}
</div>
