from django.urls import path

from roads.tiles.views import OverviewPageView, TileView

urlpatterns = [
    path("tiles/<str:theme>/<int:zoom>/<int:x>/<int:y>.png", TileView.as_view()),
    path("roaddata/areas/<int:code>/tiles", OverviewPageView.as_view()),
]
