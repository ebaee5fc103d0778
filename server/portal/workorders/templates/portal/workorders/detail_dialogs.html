{% load i18n portal_ui %}
{% if order.completed_at %}
  {% url "portal:workorders:reopen" order.pk as reopen_url %}
  {% dialog "reopen" _("Reopen the order?") reopen_url _("Reopen") variant="primary" %}
    <p>{% translate "It goes back to the field worker as in progress. Work that is already done is kept." %}</p>
  {% enddialog %}
{% else %}
  {% url "portal:workorders:reassign" order.pk as reassign_url %}
  {% dialog "reassign" _("Reassign the order") reassign_url _("Reassign") variant="primary" %}
    <p>{% translate "The order moves to the other phone, with the work that is already done." %}</p>
    {{ reassignment_form }}
  {% enddialog %}
{% endif %}
{% url "portal:workorders:delete" order.pk as delete_url %}
{% dialog "delete" _("Delete the order?") delete_url _("Delete") %}
  <p>{% translate "It is removed from the portal and the phone. Its registrations, photos and tracks are kept." %}</p>
{% enddialog %}
