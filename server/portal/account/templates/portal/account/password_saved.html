{% extends "portal/notice.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "Your password is saved" %}{% endblock %}
{% block icon %}{% icon "mdiCheck" %}{% endblock %}
{% block heading %}{% translate "Your password is saved" %}{% endblock %}
{% block message %}{% translate "If you work in the field, open the Vegmeter app and sign in there." %}{% endblock %}
{% block actions %}<a class="button button-primary" href="{% url 'portal:account:sign-in' %}">{% translate "Sign in to the portal" %}</a>{% endblock %}
