{% extends "portal/error.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "You do not have access" %}{% endblock %}
{% block icon %}{% icon "mdiLockOutline" %}{% endblock %}
{% block heading %}{% translate "You do not have access" %}{% endblock %}
{% block message %}{% translate "Your role does not include this page. Ask your supervisor if you need it." %}{% endblock %}
