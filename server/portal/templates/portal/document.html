{% load i18n static %}{% get_current_language as language_code %}<!doctype html>
<html lang="{{ language_code }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{% block title %}{% endblock %} · Vegmeter</title>
  <link rel="icon" href="{% static 'portal/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'portal/portal.css' %}">
  <script type="module" src="{% static 'portal/portal.js' %}"></script>
</head>
{% block body %}{% endblock %}
</html>
