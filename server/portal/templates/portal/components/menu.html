{% load portal_ui %}
<details class="menu">
  <summary class="button">{% icon icon %}{{ label }}{% icon "mdiChevronDown" %}</summary>
  <div class="menu-panel">{{ content }}</div>
</details>
