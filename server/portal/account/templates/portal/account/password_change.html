{% extends "portal/base.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "Change password" %}{% endblock %}
{% block main_class %}page page-narrow{% endblock %}
{% block content %}
  {% url "portal:account:index" as account_url %}
  {% page_header _("Change password") back_url=account_url back_label=_("My account") %}{% endpage_header %}
  <form class="card form" method="post">
    {% csrf_token %}
    {{ form }}
    {% alert %}{% translate "Your phones and other browsers will be signed out. Work that is not uploaded stays on the phone until you sign in again." %}{% endalert %}
    <div class="actions">
      <button class="button button-primary">{% translate "Change password" %}</button>
      <a class="button" href="{{ account_url }}">{% translate "Cancel" %}</a>
    </div>
  </form>
{% endblock %}
