{% load humanize i18n portal_ui %}
{% stat distance_km|floatformat:"0g" _("km tracked") href=urls.tracks %}
{% blocktranslate count count=registration_count asvar registration_label %}registration{% plural %}registrations{% endblocktranslate %}
{% stat registration_count|intcomma|add:count_suffix registration_label href=urls.registrations %}
{% stat overdue_count _("overdue") tone=overdue_count|yesno:"error," href=urls.overdue_orders %}
