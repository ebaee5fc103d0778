{# Submits `form` as it changes, and replaces #results with that element of the response. #}
{% load i18n portal_ui %}
<form class="filter-bar" role="search" aria-label="{% translate 'Filters' %}" action="{{ request.path }}"
      hx-get="{{ request.path }}" hx-trigger="input delay:250ms, submit" hx-sync="this:replace"
      hx-target="#results" hx-select="#results" hx-select-oob="#filter-errors" hx-swap="outerHTML"
      hx-indicator="#results" hx-replace-url="true">
  {% for field in form %}
    <div class="filter filter-{{ field.widget_type }}">
      <label for="{{ field.id_for_label }}">{{ field.label }}</label>
      {% if field.widget_type == "search" %}{% icon "mdiMagnify" %}{% endif %}
      {{ field }}
    </div>
  {% endfor %}
  <div id="filter-errors" class="filter-errors">
    {% include "portal/partials/form_errors.html" %}
    {% for field in form %}
      {% if field.errors %}{% alert "error" %}<span id="{{ field.auto_id }}_error">{{ field.label }}: {{ field.errors|join:" " }}</span>{% endalert %}{% endif %}
    {% endfor %}
  </div>
</form>
