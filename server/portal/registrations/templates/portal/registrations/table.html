{% load i18n portal_formats portal_records portal_ui %}
{% table _("Registrations") %}
<thead>
  <tr>
    {% if can_order %}<td class="shrink"><input type="checkbox" data-select-all aria-label="{% translate 'Select all findings on this page' %}"></td>{% endif %}
    <th scope="col">{% translate "Registration" %}</th>
    <th scope="col">{% translate "Road reference" %}</th>
    <th scope="col">{% translate "Registered" %}</th>
    <th scope="col" class="wide-only">{% if form.shows_deleted %}{% translate "Deleted" %}{% else %}{% translate "Work order" %}{% endif %}</th>
  </tr>
</thead>
<tbody>
  {% for registration in page.rows %}
    {% with title=registration|registration_title:category_names %}
    <tr>
      {% if can_order %}
        <td class="select-cell">
          {% if registration.type != "work_performed" %}
            <label><input type="checkbox" name="finding" value="{{ registration.pk }}" aria-label="{{ title }} {{ registration.road_ref_label }}"></label>
          {% endif %}
        </td>
      {% endif %}
      <td>
        <div class="media">
          <span class="registration-picture">
            {% if registration.first_photo_id %}<img src="{% url 'portal:registrations:thumbnail' registration.first_photo_id %}" alt="" loading="lazy">{% endif %}
            {% registration_badge registration %}
          </span>
          <div class="media-body">
            <span>
              <a class="row-link" href="{% url 'portal:registrations:detail' registration.pk %}">{{ title }}</a>
              {% if registration.edited_at %}{% chip _("Edited") "warning" "mdiPencil" %}{% endif %}
            </span>
            <span class="secondary single-line">{{ registration.comment|slice:":200"|default:registration.get_type_display }}</span>
            {% if registration.follow_up_title %}<span class="narrow-only">{% include "portal/registrations/follow_up_chip.html" %}</span>{% endif %}
          </div>
        </div>
      </td>
      <td>
        <span class="nowrap">{{ registration.road_ref_label|default:"–" }}</span>
        <span class="secondary small single-line">{{ registration.project_name|default:"" }}</span>
      </td>
      <td>
        <span class="nowrap">{{ registration.created_at|timestamp }}</span>
        <span class="secondary small single-line">{{ registration.created_by }}</span>
      </td>
      <td class="wide-only">
        {% if registration.deleted %}
          <span class="nowrap">{{ registration.updated_at|timestamp }}</span>
        {% elif registration.follow_up_title %}
          {% include "portal/registrations/follow_up_chip.html" %}
          <a class="small single-line" href="{% url 'portal:workorders:detail' registration.follow_up_order_id %}">{{ registration.follow_up_title }}</a>
        {% elif registration.work_order_title %}
          <a class="small single-line" href="{% url 'portal:workorders:detail' registration.work_order_id %}">{{ registration.work_order_title }}</a>
        {% endif %}
      </td>
    </tr>
    {% endwith %}
  {% endfor %}
</tbody>
{% endtable %}
