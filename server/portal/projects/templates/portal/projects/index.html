{% extends "portal/base.html" %}
{% load i18n portal_map portal_ui %}

{% block title %}{% translate "Projects" %}{% endblock %}
{% block content %}
  {% page_header _("Projects") subtitle=_("Contracts and sites that the work is grouped by") %}
    {% if user.role == "supervisor" %}
      <a class="button" href="{% url 'portal:projects:categories' %}">{% icon "mdiTagMultipleOutline" %}{% translate "Categories" %}</a>
      <a class="button button-primary" href="{% url 'portal:projects:create' %}">{% icon "mdiPlus" %}{% translate "New project" %}</a>
    {% endif %}
  {% endpage_header %}
  {% if has_projects %}{% include "portal/partials/filter_bar.html" with form=filter_form %}{% endif %}
  <div id="results" class="stack">
    {% card %}
      {% if page.rows %}
        {% include "portal/projects/project_table.html" %}
      {% elif has_projects %}
        {% include "portal/partials/no_matches.html" with title=_("No projects match") %}
      {% elif user.role == "supervisor" %}
        {% empty_state "mdiFolderMarker" _("No projects yet") _("A project groups the work at one location, and decides what a client can see.") %}
          <a class="button button-primary" href="{% url 'portal:projects:create' %}">{% translate "Create the first project" %}</a>
        {% endempty_state %}
      {% else %}
        {% empty_state "mdiFolderMarker" _("No projects yet") _("Ask the contractor’s supervisor for access to a project.") %}{% endempty_state %}
      {% endif %}
    {% endcard %}
    {% if features %}<div class="detail-map project-map">{% map _("Projects on the map") features=features %}</div>{% endif %}
  </div>
{% endblock %}
