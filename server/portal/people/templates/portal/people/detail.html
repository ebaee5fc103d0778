{% extends "portal/base.html" %}
{% load i18n portal_ui %}

{% block title %}{{ person.display_name }}{% endblock %}
{% block content %}
  {% url "portal:people:index" as people_url %}
  {% page_header person.display_name subtitle=person.organisation.name back_url=people_url back_label=_("People") %}{% endpage_header %}
  <div class="columns">
    <form class="card form person-form" method="post" autocomplete="off">
      <h2>{% translate "Profile and role" %}</h2>
      {% include "portal/partials/conflict_check.html" %}
      {% include "portal/partials/form_errors.html" %}
      {% include "portal/people/person_fields.html" %}
      <div class="actions"><button class="button button-primary">{% translate "Save" %}</button></div>
    </form>
    <div class="stack">
      {% include "portal/people/account_card.html" %}
      {% if person.role != "licence_admin" %}
        {% include "portal/licences/licence_card.html" %}
        {% include "portal/people/phones_card.html" %}
      {% endif %}
    </div>
  </div>
{% endblock %}
