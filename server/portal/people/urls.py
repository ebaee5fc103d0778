from django.urls import path

from portal.people import views

app_name = "people"
urlpatterns = [
    path("people", views.list_people, name="index"),
    path("people/invite", views.invite_person, name="invite"),
    path("people/<uuid:pk>", views.edit_person, name="detail"),
    path("people/<uuid:pk>/send-link", views.send_password_link, name="send-link"),
    path("people/<uuid:pk>/activate", views.set_activation, {"is_active": True}, "activate"),
    path("people/<uuid:pk>/deactivate", views.set_activation, {"is_active": False}, "deactivate"),
    path("phones/<uuid:pk>/sign-out", views.sign_out_phone, name="sign-out-phone"),
]
