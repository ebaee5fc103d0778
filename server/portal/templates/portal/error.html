{% extends "portal/notice.html" %}
{% load i18n %}

{% block actions %}<a class="button button-primary" href="{% url 'portal:home' %}">{% translate "Go to the start page" %}</a>{% endblock %}
{# The language switch needs a request, and Django renders some error pages without one. #}
{% block footer %}{% endblock %}
