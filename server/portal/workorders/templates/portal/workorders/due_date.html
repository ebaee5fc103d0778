{% load i18n portal_ui %}
<span class="due-date">
  <span class="nowrap">{{ order.due_date|default:"–" }}</span>
  {% if order.is_overdue %}{% chip _("Overdue") "error" "mdiClockAlertOutline" %}{% endif %}
</span>
