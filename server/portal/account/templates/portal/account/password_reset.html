{% extends "portal/public.html" %}
{% load i18n %}

{% block title %}{% translate "Forgot your password?" %}{% endblock %}
{% block content %}
  <h1>{% translate "Forgot your password?" %}</h1>
  <form class="stack" method="post">
    {% csrf_token %}
    <p class="secondary">{% translate "We will send you a link to choose a new one. The app and the portal use the same password." %}</p>
    {{ form }}
    <button class="button button-primary">{% translate "Send link" %}</button>
  </form>
  <a class="button button-text" href="{% url 'portal:account:sign-in' %}">{% translate "Back to sign-in" %}</a>
{% endblock %}
