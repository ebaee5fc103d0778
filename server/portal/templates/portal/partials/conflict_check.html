<input type="hidden" name="initial_hash" value="{{ form.initial_hash }}"{% if form.errors %} data-refused{% endif %}>
