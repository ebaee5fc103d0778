{% load humanize i18n portal_ui %}
<section class="card">
  <div class="card-header">
    <h2>{% translate "Rejected rows" %}</h2>
    <a class="button button-small" href="{% url 'portal:objects:rejected-rows' job.pk %}" download>{% icon "mdiDownload" %}{% translate "Download the list" %}</a>
  </div>
  <div class="rejections">
    <nav class="rejection-causes" aria-label="{% translate 'Cause' %}">
      {% for cause, row_count in rejection_counts.items %}
        <a href="?cause={{ cause.value }}"{% if cause == current_cause %} aria-current="true"{% endif %}>
          {{ cause.label }} <strong>{{ row_count|intcomma }}</strong>
        </a>
      {% endfor %}
    </nav>
    <div class="stack">
      {% table _("Rejected rows") %}
        <thead>
          <tr>
            {% if page.rows.0.sheet %}<th>{% if job.nvdb_query %}{% translate "NVDB type" %}{% else %}{% translate "Sheet" %}{% endif %}</th>{% endif %}
            <th class="shrink">{% translate "Row" %}</th>
            <th>{% translate "Value" %}</th>
          </tr>
        </thead>
        <tbody>
          {% for row in page.rows %}
            <tr>
              {% if page.rows.0.sheet %}<td>{{ row.sheet }}</td>{% endif %}
              <td>{{ row.row_number }}</td>
              <td class="user-text">{{ row.value|default:"–" }}</td>
            </tr>
          {% endfor %}
        </tbody>
      {% endtable %}
      {% include "portal/partials/pagination.html" %}
    </div>
  </div>
</section>
