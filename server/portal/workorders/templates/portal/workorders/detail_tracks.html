{% load portal_formats portal_records %}
<ul class="list">
  {% for track in page.rows %}
    <li class="media">
      {% track_badge track %}
      <div class="media-body">
        <a class="title-link" href="{% url 'portal:tracks:detail' track.pk %}">{{ track.name }}</a>
        <span class="secondary">{{ track.started_at|timestamp }} · {{ track|track_description }}</span>
      </div>
      <strong class="nowrap">{{ track.distance_m|distance }}</strong>
    </li>
  {% endfor %}
</ul>
{% include "portal/partials/pagination.html" %}
