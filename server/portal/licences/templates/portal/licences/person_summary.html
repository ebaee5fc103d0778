<span class="media-body">
  <strong>{{ person.display_name }}</strong>
  <span class="secondary">{{ person.organisation.name }}{% if person.licence and not person.licence.revoked_at %} · {{ person.licence.valid_until|date }}{% endif %}</span>
</span>
{% include "portal/licences/licence_chip.html" %}
