{% load i18n portal_formats portal_records portal_ui %}
{% table _("Tracks") %}
<thead>
  <tr>
    <th scope="col">{% translate "Track" %}</th>
    <th scope="col">{% translate "Started" %}</th>
    <th scope="col" class="wide-only">{% translate "Project" %}</th>
    <th scope="col" class="numeric wide-only">{% translate "Duration" %}</th>
    <th scope="col" class="numeric">{% translate "Distance" %}</th>
    <th scope="col" class="numeric wide-only">{% translate "Gaps" %}</th>
    <th scope="col" class="shrink">{% if form.shows_deleted %}{% translate "Deleted" %}{% else %}{% translate "Status" %}{% endif %}</th>
  </tr>
</thead>
<tbody>
  {% for track in page.rows %}
    <tr>
      <td>
        <div class="media">
          {% track_badge track %}
          <div class="media-body">
            <a class="row-link" href="{% url 'portal:tracks:detail' track.pk %}">{{ track.name }}</a>
            <span class="secondary">{{ track|track_description }}</span>
          </div>
        </div>
      </td>
      <td class="nowrap">{{ track.started_at|timestamp }}</td>
      <td class="wide-only user-text">{{ track.project_name|default:"–" }}</td>
      <td class="numeric wide-only">{{ track.duration|elapsed }}</td>
      <td class="numeric"><strong>{{ track.distance_m|distance }}</strong></td>
      <td class="numeric wide-only">{% if track.gap_count %}{{ track.gap_count }} ({{ track.gap_distance_m|distance }}){% else %}–{% endif %}</td>
      <td class="shrink">{% if track.deleted %}{{ track.updated_at|timestamp }}{% else %}{% track_state_chip track %}{% endif %}</td>
    </tr>
  {% endfor %}
</tbody>
{% endtable %}
