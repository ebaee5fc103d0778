{% extends "portal/base.html" %}
{% load humanize i18n portal_formats portal_ui %}

{% block title %}{% translate "Projects" %}{% endblock %}
{% block content %}
  {% page_header _("Projects") subtitle=_("Contracts and sites that the work is grouped by") %}
    {% if user.role == "supervisor" %}
      <a class="button" href="{% url 'portal:projects:categories' %}">{% icon "mdiTagMultipleOutline" %}{% translate "Categories" %}</a>
      <a class="button button-primary" href="{% url 'portal:projects:create' %}">{% icon "mdiPlus" %}{% translate "New project" %}</a>
    {% endif %}
  {% endpage_header %}
  {% if has_projects %}{% include "portal/partials/filter_bar.html" with form=filter_form %}{% endif %}
  <div id="results" class="card">
    {% if page.rows %}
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
    {% elif has_projects %}
      {% empty_state "mdiMagnify" _("No projects match") _("Try another search, or clear the filters.") %}
        <a class="button" href="{{ request.path }}">{% translate "Clear filters" %}</a>
      {% endempty_state %}
    {% elif user.role == "supervisor" %}
      {% empty_state "mdiFolderMarker" _("No projects yet") _("A project groups the work at one location, and decides what a client can see.") %}
        <a class="button button-primary" href="{% url 'portal:projects:create' %}">{% translate "Create the first project" %}</a>
      {% endempty_state %}
    {% else %}
      {% empty_state "mdiFolderMarker" _("No projects yet") _("Ask the contractor’s supervisor for access to a project.") %}{% endempty_state %}
    {% endif %}
  </div>
{% endblock %}
