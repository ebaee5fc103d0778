{# The project and the work order of `record`, a registration or a track. #}
{% load portal_ui %}
{% if record.project_name %}
  {% row _("Project") %}<a href="{% url 'portal:projects:detail' record.project_id %}">{{ record.project_name }}</a>{% endrow %}
{% endif %}
{% if record.work_order_title %}
  {% row _("Work order") %}<a href="{% url 'portal:workorders:detail' record.work_order_id %}">{{ record.work_order_title }}</a>{% endrow %}
{% endif %}
