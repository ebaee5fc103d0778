{% load portal_ui %}
<header class="page-header">
  {% if back_url %}<a class="back-link" href="{{ back_url }}">{% icon "mdiArrowLeft" %}{{ back_label }}</a>{% endif %}
  <div class="page-heading">
    <h1>{{ title }}</h1>
    {% if subtitle %}<p class="secondary">{{ subtitle }}</p>{% endif %}
  </div>
  <div class="actions">{{ actions }}</div>
</header>
