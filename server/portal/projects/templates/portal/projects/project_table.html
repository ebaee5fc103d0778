{% load humanize i18n portal_formats portal_ui %}
{% table _("Projects") %}
  <thead>
    <tr>
      <th>{% translate "Project" %}</th>
      {% if user.role == "supervisor" %}<th class="wide-only">{% translate "Clients with access" %}</th>{% endif %}
      <th>{% translate "Latest registration" %}</th>
      <th class="wide-only">{% translate "Latest track" %}</th>
      <th class="numeric">{% translate "Open orders" %}</th>
    </tr>
  </thead>
  <tbody>
    {% for project in page.rows %}
      <tr>
        <th scope="row">
          <div class="media">
            {% badge "mdiFolderMarker" "info" %}
            <div class="media-body">
              <a class="row-link" href="{% url 'portal:projects:detail' project.pk %}">{{ project.name }}</a>
              <span class="secondary">{% translate "Radius" %} {{ project.radius_m|distance }}</span>
            </div>
          </div>
        </th>
        {% if user.role == "supervisor" %}<td class="wide-only user-text">{{ project.clients.all|join:", "|default:"–" }}</td>{% endif %}
        <td class="nowrap">{{ project.last_registration_at|timestamp }}</td>
        <td class="nowrap wide-only">{{ project.last_track_at|timestamp }}</td>
        <td class="numeric"><strong>{{ project.open_order_count|intcomma }}</strong></td>
      </tr>
    {% endfor %}
  </tbody>
{% endtable %}
{% include "portal/partials/pagination.html" %}
