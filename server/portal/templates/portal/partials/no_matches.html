{% load i18n portal_ui %}
{% empty_state "mdiMagnify" title _("Try another search, or clear the filters.") %}
  <a class="button" href="{{ request.path }}">{% translate "Clear filters" %}</a>
{% endempty_state %}
