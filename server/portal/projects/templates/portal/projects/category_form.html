{% extends "portal/base.html" %}
{% load i18n portal_ui %}

{% block title %}{% if form.initial.name_nb %}{% translate "Edit category" %}{% else %}{% translate "New category" %}{% endif %}{% endblock %}
{% block main_class %}page page-narrow{% endblock %}
{% block content %}
  {% url "portal:projects:categories" as back_url %}
  {% if form.initial.name_nb %}{% translate "Edit category" as heading %}{% else %}{% translate "New category" as heading %}{% endif %}
  {% page_header heading subtitle=form.instance.get_type_display back_url=back_url back_label=_("Categories") %}
    {% if form.initial.name_nb %}
      <button class="button button-danger-text" type="button" data-open-dialog="delete">{% icon "mdiDeleteOutline" %}{% translate "Delete" %}</button>
      {% url "portal:projects:delete-category" form.instance.pk as delete_url %}
      {% dialog "delete" _("Delete the category?") delete_url _("Delete") %}
        <p>{% translate "The app stops offering it. Registrations that have it keep it." %}</p>
      {% enddialog %}
    {% endif %}
  {% endpage_header %}
  <form class="card form" method="post" autocomplete="off">
    {% csrf_token %}
    {{ form }}
    {% if form.initial.name_nb %}{% alert %}{% translate "A new name also shows on earlier registrations." %}{% endalert %}{% endif %}
    <div class="actions">
      <button class="button button-primary">{% translate "Save" %}</button>
      <a class="button" href="{{ back_url }}">{% translate "Cancel" %}</a>
    </div>
  </form>
{% endblock %}
