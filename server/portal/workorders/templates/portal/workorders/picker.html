{% load humanize i18n l10n portal_map portal_ui %}
{% if filter_form.has_objects or selection_bounds %}
  <section class="card object-picker" data-object-picker="{{ form.registry_objects.auto_id }}" data-limit="{{ object_limit|unlocalize }}"
           data-features-url="{% url 'portal:workorders:picker-features' %}" data-ids-url="{% url 'portal:workorders:picker-ids' %}"
           hx-target="#picker-rows" hx-include="#picker-filters, #{{ form.registry_objects.auto_id }}" hx-sync="this:replace">
    <form class="stack" id="picker-filters" autocomplete="off" hx-post="{% url 'portal:workorders:picker-rows' %}" hx-trigger="load, input delay:250ms, submit">
      <div class="card-header">
        <h2>{% translate "Objects" %}</h2>
        <div class="segmented picker-scope" role="radiogroup" aria-label="{% translate 'Objects' %}">
          <label><input type="radio" name="scope" value="all"{% if not selection_bounds %} checked{% endif %}>{% translate "Find objects" %}</label>
          <label><input type="radio" name="scope" value="selected"{% if selection_bounds %} checked{% endif %}>{% translate "Selected" context "objects" %} <span class="tab-count" data-selected-count aria-live="polite"></span></label>
        </div>
      </div>
      <div class="filter-bar">
        {% for field in filter_form %}
          <div class="filter filter-{{ field.widget_type }}">
            <label for="{{ field.id_for_label }}">{{ field.label }}</label>
            {% if field.widget_type == "search" %}{% icon "mdiMagnify" %}{% endif %}
            {{ field }}
          </div>
        {% endfor %}
      </div>
    </form>
    {% for error in form.registry_objects.errors %}{% alert "error" %}{{ error }}{% endalert %}{% endfor %}
    <div data-limit-error hidden>
      {% alert "error" %}
        {% blocktranslate trimmed with limit=object_limit|intcomma %}
          An order can have at most {{ limit }} objects. Narrow the search, or zoom in on the map.
        {% endblocktranslate %}
      {% endalert %}
    </div>
    <div class="picker-panes">
      <div class="picker-pane" id="picker-rows"><p class="picker-toolbar secondary">{% translate "Loading objects…" %}</p></div>
      <div class="picker-pane">
        <div class="picker-toolbar">
          <span class="secondary">{% translate "Click a marker to select it" %}</span>
          <button class="button button-text button-small" type="button" data-picker-action="select-viewport">{% translate "Select all in view" %}</button>
        </div>
        {% map _("Objects on the map") features=features bounds=selection_bounds %}
      </div>
    </div>
  </section>
{% else %}
  {% card %}
    {% empty_state "mdiPipe" _("No objects yet") _("An order also works without objects. With them, the driver marks each one as done.") %}
      <a class="button" href="{% url 'portal:objects:import-file' %}">{% translate "Import objects" %}</a>
    {% endempty_state %}
  {% endcard %}
{% endif %}
