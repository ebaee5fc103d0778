{% load i18n %}
<div class="toasts" id="toasts" role="status">
  {% for message in messages %}{% include "portal/partials/toast.html" with tone=message.level_tag text=message %}{% endfor %}
</div>
<template id="request-error-network">{% include "portal/partials/toast.html" with tone="error" text=_("No connection to the server. Check your network and try again.") %}</template>
<template id="request-error-server">{% include "portal/partials/toast.html" with tone="error" text=_("That did not work. Reload the page and try again.") %}</template>
