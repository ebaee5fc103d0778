{% extends "portal/public.html" %}
{% load i18n %}

{% block title %}{% translate "Sign in" %}{% endblock %}
{% block content %}
  <form class="stack" method="post">
    {% csrf_token %}
    <h1>{% translate "Sign in to the portal" %}</h1>
    {{ form }}
    <input type="hidden" name="next" value="{{ next }}">
    <button class="button button-primary">{% translate "Sign in" %}</button>
  </form>
  <a class="button button-text" href="{% url 'portal:account:password-reset' %}">{% translate "Forgot your password?" %}</a>
{% endblock %}
