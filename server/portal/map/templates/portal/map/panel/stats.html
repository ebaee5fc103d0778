{% load humanize portal_ui %}
{% stat distance_km|floatformat:"0g" _("km tracked") href=urls.tracks %}
{% stat registration_count|intcomma|add:count_suffix _("registrations") href=urls.registrations %}
{% stat overdue_count _("overdue") tone=overdue_count|yesno:"error," href=urls.overdue_orders %}
