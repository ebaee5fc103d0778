{% extends "portal/base.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "Import objects" %}{% endblock %}
{% block content %}
  {% if job.nvdb_query %}{% url "portal:objects:import-nvdb" as form_url %}{% else %}{% url "portal:objects:import-file" as form_url %}{% endif %}
  {% page_header _("Import objects") subtitle=source back_url=form_url back_label=_("Recent imports") %}
    {% if not job.is_active %}{% include "portal/objects/import_chip.html" %}{% endif %}
  {% endpage_header %}
  {% if job.is_active %}
    {% include "portal/objects/import_progress.html" %}
  {% elif job.status == "failed" %}
    {% card %}
      {% if job.failure_row_number %}
        {% blocktranslate asvar failure_title with row_number=job.failure_row_number %}Nothing was imported: check row {{ row_number }}{% endblocktranslate %}
      {% else %}
        {% translate "Nothing was imported" as failure_title %}
      {% endif %}
      {% empty_state "mdiFileAlertOutline" failure_title job.get_failure_display %}
        <a class="button button-primary" href="{{ form_url }}">{% translate "Try again" %}</a>
      {% endempty_state %}
    {% endcard %}
  {% else %}
    {% include "portal/objects/import_summary.html" %}
    {% if job.skipped_sheets %}
      {% alert "warning" %}<span class="user-text">{% translate "Sheets without a position column are skipped:" %} {{ job.skipped_sheets|join:", " }}</span>{% endalert %}
    {% endif %}
    {% if rejection_counts %}{% include "portal/objects/import_rejections.html" %}{% endif %}
    {% if preview_rows %}
      {% card _("The first objects") %}
        {% table _("The first objects") %}
          <thead>
            <tr>
              <th>{% translate "Name" %}</th>
              <th>{% translate "Object type" %}</th>
              <th>{% translate "Road reference" %}</th>
              <th class="numeric">{% translate "Coordinates" %}</th>
            </tr>
          </thead>
          <tbody>
            {% for row in preview_rows %}
              <tr>
                <th scope="row" class="user-text"><strong>{{ row.name }}</strong></th>
                <td>{{ row.kind_name }}</td>
                <td>{{ row.road_ref|default:"–" }}</td>
                <td class="numeric">{{ row.lat|floatformat:"5u" }}, {{ row.lon|floatformat:"5u" }}</td>
              </tr>
            {% endfor %}
          </tbody>
        {% endtable %}
      {% endcard %}
    {% endif %}
  {% endif %}
{% endblock %}
