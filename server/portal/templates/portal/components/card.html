<section class="card">
  {% if title %}<h2>{{ title }}</h2>{% endif %}
  {{ content }}
</section>
