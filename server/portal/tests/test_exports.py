import pytest


@pytest.mark.parametrize(
    "path",
    [
        "/portal/registrations/export.csv?type=unknown",
        "/portal/tracks/export.csv?activity=unknown",
        "/portal/work-orders/export.csv?status=unknown",
        "/portal/objects/export.csv?kind=unknown",
    ],
)
def test_export_with_an_invalid_filter_is_refused(client, sign_in, path):
    sign_in()

    assert client.get(path).status_code == 400
