{% extends "portal/error.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "The form has expired" %}{% endblock %}
{% block icon %}{% icon "mdiTimerSandComplete" %}{% endblock %}
{% block heading %}{% translate "The form has expired" %}{% endblock %}
{% block message %}{% translate "Nothing was saved. Go back, reload the page and try again. The portal needs cookies to be allowed." %}{% endblock %}
