{% extends "portal/error.html" %}
{% load i18n portal_ui %}

{% block title %}{% translate "Page not found" %}{% endblock %}
{% block icon %}{% icon "mdiMapMarkerQuestionOutline" %}{% endblock %}
{% block heading %}{% translate "Page not found" %}{% endblock %}
{% block message %}{% translate "The link may be wrong, or what it pointed to has been deleted or is not shared with you." %}{% endblock %}
