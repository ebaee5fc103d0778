{% load i18n portal_ui %}
<div class="card-header">
  <div class="media">
    <p class="secondary" role="status">{% translate "People selected:" %} <strong data-selection-count>0</strong></p>
    {% if page.number > 1 or page.has_next %}
      {% querystring all_matches="on" page=None next=request.get_full_path as query %}
      {% menu _("All pages") "mdiSelectAll" %}
        <a href="{% url 'portal:licences:issue' %}{{ query }}">{% icon "mdiLicense" %}{% translate "Issue" %}</a>
        <a href="{% url 'portal:licences:renew' %}{{ query }}">{% icon "mdiAutorenew" %}{% translate "Renew" %}</a>
        <a href="{% url 'portal:licences:revoke' %}{{ query }}">{% icon "mdiCancel" %}{% translate "Revoke" %}</a>
      {% endmenu %}
    {% endif %}
  </div>
  <div class="actions">
    <input type="hidden" name="next" value="{{ request.get_full_path }}">
    <button class="button button-small" formaction="{% url 'portal:licences:issue' %}" data-needs-selection>{% icon "mdiLicense" %}{% translate "Issue" %}</button>
    <button class="button button-small" formaction="{% url 'portal:licences:renew' %}" data-needs-selection>{% icon "mdiAutorenew" %}{% translate "Renew" %}</button>
    <button class="button button-small button-danger-text" formaction="{% url 'portal:licences:revoke' %}" data-needs-selection>{% icon "mdiCancel" %}{% translate "Revoke" %}</button>
  </div>
</div>
