{% if href %}<a href="{{ href }}"{% else %}<div{% endif %} class="stat{% if tone %} tone-{{ tone }}{% endif %}">
  <span class="stat-value">{{ value }}</span>
  <span class="stat-label">{{ label }}</span>
{% if href %}</a>{% else %}</div>{% endif %}
