{% load portal_objects portal_ui %}
<div class="media">
  {% if is_done %}{% badge "mdiCheck" "success" %}{% else %}{% badge registry_object.kind|kind_icon %}{% endif %}
  <div class="media-body">
    {% if registry_object.deleted %}
      <strong>{{ registry_object.name }}</strong>
    {% else %}
      <a class="row-link" href="{% url 'portal:objects:detail' registry_object.pk %}">{{ registry_object.name }}</a>
    {% endif %}
    <span class="secondary">{{ registry_object.kind_name }}</span>
  </div>
</div>
