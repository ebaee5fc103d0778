{% extends "400.html" %}

{% block message %}{% firstof detail block.super %}{% endblock %}
