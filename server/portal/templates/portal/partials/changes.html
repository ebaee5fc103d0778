{% load i18n %}
<dl class="changes">
  {% for change in changes %}
    <dt>{{ change.label }}</dt>
    <dd>
      {% if change.old_value %}<span class="visually-hidden">{% translate "Before:" %}</span> <del class="user-text">{{ change.old_value }}</del>{% endif %}
      {% if change.new_value %}<span class="visually-hidden">{% translate "After:" %}</span> <ins class="user-text">{{ change.new_value }}</ins>{% endif %}
    </dd>
  {% endfor %}
</dl>
