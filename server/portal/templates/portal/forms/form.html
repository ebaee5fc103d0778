{% load portal_ui %}
{% for error in errors %}{% alert "error" %}{{ error }}{% endalert %}{% endfor %}
{% for field, field_errors in fields %}{{ field.as_field_group }}{% endfor %}
{% for field in hidden_fields %}{{ field }}{% endfor %}
