{% load i18n portal_ui %}
<div class="field" data-field="{{ field.name }}">
  {% if field.use_fieldset %}
    <fieldset class="choices"{% if field.aria_describedby %} aria-describedby="{{ field.aria_describedby }}"{% endif %}>
      <legend class="field-label">{{ field.label }}</legend>
      {{ field }}
    </fieldset>
  {% else %}
    <div>
      <label class="field-label" for="{{ field.id_for_label }}">{{ field.label }}</label>
      {% if not field.field.required %}<span class="field-optional">{% translate "optional" %}</span>{% endif %}
    </div>
    {{ field }}
  {% endif %}
  {% if field.errors %}
    <div id="{{ field.auto_id }}_error">
      {% for error in field.errors %}<p class="field-error">{% icon "mdiAlertCircle" %}{{ error }}</p>{% endfor %}
    </div>
  {% endif %}
  {% if field.help_text %}<div class="field-help" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</div>{% endif %}
</div>
