from django.urls import path

from roads.views import RoadAreaListView, RouteView, SegmentPageView

urlpatterns = [
    path("roaddata/areas", RoadAreaListView.as_view()),
    path("roaddata/areas/<int:code>/segments", SegmentPageView.as_view()),
    path("route", RouteView.as_view()),
]
