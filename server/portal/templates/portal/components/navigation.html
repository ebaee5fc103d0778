{% load i18n portal_ui %}
<nav class="navigation" aria-label="{% translate 'Main menu' %}">
  {% for item in items %}
    <a href="{{ item.url }}"{% if item == current_item %} aria-current="page"{% endif %}>{% icon item.icon %}{{ item.label }}</a>
  {% endfor %}
</nav>
