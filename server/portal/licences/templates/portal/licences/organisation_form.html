{% extends "portal/base.html" %}
{% load i18n portal_ui %}

{% block title %}{{ title }}{% endblock %}
{% block main_class %}page page-narrow{% endblock %}
{% block content %}
  {% url "portal:licences:organisations" as organisations_url %}
  {% page_header title back_url=organisations_url back_label=_("Organisations") %}{% endpage_header %}
  <form class="card form" method="post" autocomplete="off">
    {% csrf_token %}
    {{ form }}
    <div class="actions">
      <button class="button button-primary">{% translate "Save" %}</button>
      <a class="button" href="{{ organisations_url }}">{% translate "Cancel" %}</a>
    </div>
  </form>
{% endblock %}
