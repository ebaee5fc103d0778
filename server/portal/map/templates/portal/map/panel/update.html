<div id="map-heading" hx-swap-oob="innerHTML">{{ heading }}</div>
<div id="map-stats" hx-swap-oob="innerHTML">{% include "portal/map/panel/stats.html" %}</div>
{% include "portal/map/panel/list.html" %}
