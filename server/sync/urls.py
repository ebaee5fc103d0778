from django.urls import path

from sync.views import OutboxView

urlpatterns = [path("sync/outbox", OutboxView.as_view(), name="sync-outbox")]
