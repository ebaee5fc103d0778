{% extends "portal/base.html" %}
{% load i18n portal_formats portal_ui %}

{% block title %}{% translate "Import objects" %}{% endblock %}
{% block content %}
  {% url "portal:objects:index" as index_url %}
  {% url "portal:objects:import-file" as file_url %}
  {% url "portal:objects:import-nvdb" as nvdb_url %}
  {% page_header _("Import objects") subtitle=_("You see a preview before anything changes") back_url=index_url back_label=_("Objects") %}{% endpage_header %}
  <nav class="tabs" aria-label="{% translate 'Import objects' %}">
    <a href="{{ file_url }}"{% if request.path == file_url %} aria-current="page"{% endif %}>{% translate "From a file" %}</a>
    <a href="{{ nvdb_url }}"{% if request.path == nvdb_url %} aria-current="page"{% endif %}>{% translate "From NVDB" %}</a>
  </nav>
  <div class="columns">
    <div class="stack">
      <form class="card form import-form" method="post" enctype="multipart/form-data">
        {% csrf_token %}
        {% include "portal/partials/form_errors.html" %}
        {% block fields %}{% endblock %}
        <div class="actions"><button class="button button-primary">{% translate "Show preview" %}</button></div>
      </form>
      {% block help %}{% endblock %}
    </div>
    {% card _("Recent imports") %}
      <ul class="list">
        {% for job in jobs %}
          <li class="media">
            <div class="media-body">
              <a class="title-link" href="{% url 'portal:objects:import' job.pk %}">{{ job }}</a>
              <span class="secondary">{{ job.created_at|timestamp }}{% if job.created_by %} · {{ job.created_by.display_name }}{% endif %}</span>
            </div>
            {% include "portal/objects/import_chip.html" %}
          </li>
        {% empty %}
          <li class="secondary">{% translate "Nothing has been imported in the last 90 days." %}</li>
        {% endfor %}
      </ul>
    {% endcard %}
  </div>
{% endblock %}
