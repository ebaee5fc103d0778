{% extends "portal/error.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "Something went wrong" %}{% endblock %}
{% block icon %}{% icon "mdiTrafficCone" %}{% endblock %}
{% block heading %}{% translate "Something went wrong" %}{% endblock %}
{% block message %}{% translate "The fault is on our side. Wait a moment and try again." %}{% endblock %}
