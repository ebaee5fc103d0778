{% load i18n portal_formats portal_ui %}
{% card _("Stretches driven") %}
  {% if page.rows %}
    {% table _("Stretches driven") %}
      <thead>
        <tr>
          <th scope="col">{% translate "Road reference" %}</th>
          <th scope="col">{% translate "Time" %}</th>
          <th scope="col" class="numeric">{% translate "Length" %}</th>
        </tr>
      </thead>
      <tbody>
        {% for stretch in page.rows %}
          <tr>
            <td><strong>{{ stretch }}</strong></td>
            <td><button type="button" class="time-button" data-seq="{{ stretch.first_seq }}">{{ stretch.started_at|time }}–{{ stretch.ended_at|time }}</button></td>
            <td class="numeric">{{ stretch.to_value.length_m|distance }}</td>
          </tr>
        {% endfor %}
      </tbody>
    {% endtable %}
    {% include "portal/partials/pagination.html" %}
  {% else %}
    <p class="secondary">{% translate "The track does not follow a road in the stored road network." %}</p>
  {% endif %}
{% endcard %}
