{% extends "portal/base.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "Invite person" %}{% endblock %}
{% block main_class %}page page-narrow{% endblock %}
{% block content %}
  {% url "portal:people:index" as people_url %}
  {% page_header _("Invite person") subtitle=_("They get an e-mail with a link to choose a password.") back_url=people_url back_label=_("People") %}{% endpage_header %}
  <form class="card form person-form" method="post" autocomplete="off">
    {% include "portal/people/person_fields.html" %}
    <div class="actions">
      <button class="button button-primary">{% icon "mdiSend" %}{% translate "Send invitation" %}</button>
      <a class="button" href="{{ people_url }}">{% translate "Cancel" %}</a>
    </div>
  </form>
{% endblock %}
