{% load i18n portal_ui %}
<div class="toast" data-tone="{{ tone }}">
  {% alert tone %}{{ text }}{% endalert %}
  <button class="icon-button" type="button" aria-label="{% translate 'Dismiss' %}">{% icon "mdiClose" %}</button>
</div>
