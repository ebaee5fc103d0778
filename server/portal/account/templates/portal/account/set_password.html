{% extends "portal/notice.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "Choose a password" %}{% endblock %}
{% block content %}
  {% if validlink %}
    <form class="stack" method="post">
      {% csrf_token %}
      <div>
        <h1>{% translate "Choose a password" %}</h1>
        <p class="secondary">{{ form.user.email }}</p>
      </div>
      {# Tells a password manager which account the password belongs to. #}
      <input type="email" autocomplete="username" value="{{ form.user.email }}" readonly hidden>
      {{ form }}
      <button class="button button-primary">{% translate "Save password" %}</button>
    </form>
  {% else %}
    {{ block.super }}
  {% endif %}
{% endblock %}

{% block icon %}{% icon "mdiLinkOff" %}{% endblock %}
{% block heading %}{% translate "This link no longer works" %}{% endblock %}
{% block message %}{% translate "It has expired or has already been used." %}{% endblock %}
{% block actions %}<a class="button button-primary" href="{% url 'portal:account:password-reset' %}">{% translate "Get a new link" %}</a>{% endblock %}
