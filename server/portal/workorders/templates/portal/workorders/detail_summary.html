{% load i18n portal_formats portal_orders portal_ui %}
{% card %}
  <div class="card-header"><h2>{% translate "Details" %}</h2>{% order_chip order %}</div>
  {% if order.description %}<p class="user-text">{{ order.description }}</p>{% endif %}
  <dl class="rows">
    {% if order.object_count %}{% row _("Objects done") %}{% include "portal/workorders/progress.html" %}{% endrow %}{% endif %}
    {% row _("Assigned to") %}{{ order.assignee.display_name }}{% endrow %}
    {% row _("Due date") %}{% include "portal/workorders/due_date.html" %}{% endrow %}
    {% row _("Project") %}
      {% if order.project and not order.project.deleted %}
        <a href="{% url 'portal:projects:detail' order.project_id %}">{{ order.project.name }}</a>
      {% else %}
        {{ order.project.name|default:"–" }}
      {% endif %}
    {% endrow %}
    {% if order.started_at %}{% row _("Started") %}{{ order.started_at|timestamp }}{% endrow %}{% endif %}
    {% if order.completed_at %}{% row _("Completed") %}{{ order.completed_at|timestamp }}{% endrow %}{% endif %}
  </dl>
{% endcard %}
