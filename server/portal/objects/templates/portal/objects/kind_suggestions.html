<datalist id="kind-suggestions">
  {% for kind in kinds|dictsort:"name" %}<option value="{{ kind.name }}"></option>{% endfor %}
</datalist>
