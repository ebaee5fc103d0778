{% extends "portal/error.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "The request could not be read" %}{% endblock %}
{% block icon %}{% icon "mdiAlertCircleOutline" %}{% endblock %}
{% block heading %}{% translate "The request could not be read" %}{% endblock %}
{% block message %}{% translate "It may be too large or incomplete. Go back and try again." %}{% endblock %}
