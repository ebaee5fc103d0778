{% extends "portal/base.html" %}
{% load humanize i18n portal_formats portal_ui %}

{% block title %}{% translate "Objects" %}{% endblock %}
{% block content %}
  {% page_header _("Objects") subtitle=_("What stands along the road, and the work done on it") %}
    {% if user.role == "supervisor" %}
      <a class="button" href="{% url 'portal:objects:import-file' %}">{% icon "mdiDatabaseImportOutline" %}{% translate "Import objects" %}</a>
      <a class="button button-primary" href="{% url 'portal:objects:create' %}">{% icon "mdiPlus" %}{% translate "New object" %}</a>
    {% endif %}
  {% endpage_header %}
  {% if filter_form.has_objects %}{% include "portal/partials/filter_bar.html" with form=filter_form %}{% endif %}
  <div id="results" class="card">
    {% if page.rows %}
      <div class="card-header">
        <h2>{% include "portal/objects/object_count.html" %}</h2>
        <div class="actions">
          {% if user.role == "supervisor" %}
            <a class="button" href="{% url 'portal:workorders:create' %}{% querystring page=None %}">{% icon "mdiClipboardPlusOutline" %}{% translate "New work order" %}</a>
          {% endif %}
          {% include "portal/partials/export_menu.html" with url_name="portal:objects:export" %}
        </div>
      </div>
      {% if is_unsorted %}
        <p class="secondary small">{% blocktranslate with count=max_sorted_count|intcomma %}More than {{ count }} objects match. Narrow the search to sort them by name.{% endblocktranslate %}</p>
      {% endif %}
      {% table _("Objects") %}
        <thead>
          <tr>
            <th>{% translate "Object" %}</th>
            <th>{% translate "Road reference" %}</th>
            <th class="wide-only">{% translate "Object id" %}</th>
            <th>{% translate "Last work" %}</th>
          </tr>
        </thead>
        <tbody>
          {% for registry_object in page.rows %}
            <tr>
              <th scope="row">{% include "portal/objects/object_link.html" %}</th>
              <td class="user-text">{{ registry_object.road_ref|default:"–" }}</td>
              <td class="wide-only secondary user-text">{{ registry_object.external_id|default:"–" }}</td>
              <td class="nowrap">{{ registry_object.last_work_at|timestamp }}</td>
            </tr>
          {% endfor %}
        </tbody>
      {% endtable %}
      {% include "portal/partials/pagination.html" %}
    {% elif filter_form.has_objects %}
      {% include "portal/partials/no_matches.html" with title=_("No objects match") %}
    {% elif user.role == "supervisor" %}
      {% empty_state "mdiPipe" _("No objects yet") _("Fetch culverts, guardrails and signs from NVDB, or upload the contract’s object list.") %}
        <a class="button button-primary" href="{% url 'portal:objects:import-nvdb' %}">{% translate "From NVDB" %}</a>
        <a class="button" href="{% url 'portal:objects:import-file' %}">{% translate "From a file" %}</a>
      {% endempty_state %}
    {% else %}
      {% empty_state "mdiPipe" _("No objects yet") _("Objects appear here when they are in a work order in one of your projects.") %}{% endempty_state %}
    {% endif %}
  </div>
{% endblock %}
