{% load portal_ui %}{% for error in form.non_field_errors %}{% alert "error" %}{{ error }}{% endalert %}{% endfor %}
