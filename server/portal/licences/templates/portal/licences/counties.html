{% extends "portal/base.html" %}
{% load humanize i18n portal_formats portal_ui %}

{% block title %}{% translate "Road data" %}{% endblock %}
{% block content %}
  {% page_header _("Road data") subtitle=_("The counties that phones can download, fetched from the national road database (NVDB) every week") %}{% endpage_header %}
  <div id="counties" class="card"{% if is_running or request.GET.queued %} hx-get="{{ request.get_full_path }}" hx-trigger="every 3s" hx-select="#counties" hx-swap="outerHTML"{% endif %}>
    {% if rows %}
      {% table _("Road data") %}
        <thead>
          <tr>
            <th scope="col">{% translate "County" %}</th>
            <th scope="col">{% translate "Latest update" %}</th>
            <th scope="col">{% translate "Published version" %}</th>
            <th scope="col" class="numeric wide-only">{% translate "Road segments" %}</th>
            <th scope="col" class="numeric wide-only">{% translate "Download size" %}</th>
            <td></td>
          </tr>
        </thead>
        <tbody>
          {% for area, version, error_message in rows %}
            <tr>
              <th scope="row"><div class="media">{% avatar area.code|stringformat:"02d" %}<strong>{{ area.name }}</strong></div></th>
              <td>{% include "portal/licences/mirror_status.html" %}</td>
              <td class="nowrap">{{ version.published_at|timestamp }}</td>
              <td class="numeric wide-only">{% if version %}{{ version.segment_count|intcomma }}{% else %}–{% endif %}</td>
              <td class="numeric wide-only">{% if version %}{{ version.size_bytes|filesizeformat }}{% else %}–{% endif %}</td>
              <td class="numeric">
                <form method="post" action="{% url 'portal:licences:update-county' area.code %}">
                  {% csrf_token %}
                  {# htmx restores the focus by id after each poll. #}
                  <button class="button button-small" id="update-{{ area.code }}"{% if area.mirror_status == "running" %} disabled{% endif %}>{% icon "mdiRefresh" %}{% translate "Update now" %}</button>
                </form>
              </td>
            </tr>
          {% endfor %}
        </tbody>
      {% endtable %}
    {% else %}
      {% empty_state "mdiRoadVariant" _("No counties yet") _("Ask the server’s operator to fetch the first county. The app’s navigator needs at least one.") %}{% endempty_state %}
    {% endif %}
  </div>
{% endblock %}
