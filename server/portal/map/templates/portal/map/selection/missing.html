{% extends "portal/map/selection/card.html" %}
{% load i18n %}
{% block heading %}{% translate "No longer on the map" %}{% endblock %}
{% block content %}<p class="secondary">{% translate "The record is deleted, or you do not have access to it." %}</p>{% endblock %}
