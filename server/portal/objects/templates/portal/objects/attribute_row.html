{% load i18n portal_ui %}
<div class="attribute-row">
  <input name="{{ widget.name }}_name" value="{{ name }}" placeholder="{% translate 'Attribute' %}" aria-label="{% translate 'Attribute' %}">
  <textarea name="{{ widget.name }}_value" rows="1" placeholder="{% translate 'Value' %}" aria-label="{% translate 'Value' %}">{{ value }}</textarea>
  <button class="icon-button" type="button" aria-label="{% translate 'Remove attribute' %}" data-remove-attribute>{% icon "mdiClose" %}</button>
</div>
