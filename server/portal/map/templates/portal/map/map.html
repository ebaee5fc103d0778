{% url "portal:coverage:passages" as passages_url %}
<div class="map {{ css_class }}" role="group" aria-label="{{ label }}" data-passages-url="{{ passages_url }}">
  {# htmx removes script elements from swapped content, except inside a template. #}
  <template>{{ configuration|json_script }}</template>
  <p class="map-notice" role="status"></p>
</div>
