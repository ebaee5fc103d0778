{% csrf_token %}
{% if "organisation" in form.fields %}{{ form.organisation.as_field_group }}{% endif %}
<div class="form-row">{{ form.display_name.as_field_group }}{{ form.email.as_field_group }}</div>
{{ form.role.as_field_group }}
{% if "projects" in form.fields %}{{ form.projects.as_field_group }}{% endif %}
{{ form.language.as_field_group }}
