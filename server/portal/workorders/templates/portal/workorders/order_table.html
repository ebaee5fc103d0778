{% load humanize i18n portal_orders portal_ui %}
<div class="card-header">
  <h2>
    {{ page.row_count|intcomma }}{% if page.is_count_capped %}+{% endif %}
    {% blocktranslate count row_count=page.row_count %}order{% plural %}orders{% endblocktranslate %}
  </h2>
  {% include "portal/partials/export_menu.html" with url_name="portal:workorders:export" %}
</div>
{% table _("Work orders") %}
  <thead>
    <tr>
      <th>{% translate "Work order" %}</th>
      <th class="wide-only">{% translate "Project" %}</th>
      <th>{% translate "Due date" %}</th>
      <th>{% translate "Objects done" %}</th>
      <th class="shrink">{% translate "Status" %}</th>
    </tr>
  </thead>
  <tbody>
    {% for order in page.rows %}
      <tr>
        <th scope="row">
          <div class="media order-title">
            {% order_badge order %}
            <div class="media-body">
              <a class="row-link" href="{% url 'portal:workorders:detail' order.pk %}">{{ order.title }}</a>
              <span class="secondary">{{ order.assignee.display_name }}</span>
            </div>
          </div>
        </th>
        <td class="wide-only user-text">{{ order.project.name|default:"–" }}</td>
        <td>{% include "portal/workorders/due_date.html" %}</td>
        <td>{% if order.object_count %}{% include "portal/workorders/progress.html" %}{% else %}–{% endif %}</td>
        <td>{% order_chip order %}</td>
      </tr>
    {% endfor %}
  </tbody>
{% endtable %}
{% include "portal/partials/pagination.html" %}
