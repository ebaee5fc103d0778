{% url "portal:coverage:passages" as passages_url %}
<div class="map {{ css_class }}" role="group" aria-label="{{ label }}" data-passages-url="{{ passages_url }}">
  {{ configuration|json_script }}
  <p class="map-notice" role="status">{{ configuration.notice }}</p>
</div>
