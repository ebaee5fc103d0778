{% load i18n portal_ui %}
{% if order.completion_comment %}
  {% alert order.is_partial|yesno:"warning,info" %}
    <strong>{% if order.is_partial %}{% translate "Completed with objects left open" %}{% else %}{% translate "Comment" %}{% endif %}</strong>
    <p class="user-text">{{ order.completion_comment }}</p>
  {% endalert %}
{% endif %}
{% if order.completion_conflict_at %}
  {% alert "warning" %}{% translate "The order was reported as completed, but stays in progress because objects were added." %}{% endalert %}
{% endif %}
{% if user.role == "supervisor" and not order.completed_at %}
  {% if not order.assignee.is_active or order.assignee.role != "field_worker" or order.assignee.licence_status != "active" %}
    {% alert "warning" %}
      {% blocktranslate trimmed with name=order.assignee.display_name %}
        {{ name }} is not an active field worker with a valid licence, and cannot open the order.
      {% endblocktranslate %}
    {% endalert %}
  {% endif %}
{% endif %}
