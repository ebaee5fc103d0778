import pytest

from accounts.models import Organisation
from portal.pagination import get_page


@pytest.fixture
def load_page(rf, db):
    def create_page(row_count, number):
        Organisation.objects.bulk_create(
            Organisation(name=f"{index:04}") for index in range(row_count)
        )
        return get_page(rf.get("/", {"page": number}), Organisation.objects.all())

    return create_page


def test_last_page_has_the_remaining_rows(load_page):
    page = load_page(row_count=52, number=2)

    assert [row.name for row in page.rows] == ["0050", "0051"]
    assert (page.start_index, page.end_index, page.has_next) == (51, 52, False)


@pytest.mark.parametrize(("row_count", "expected_number"), [(0, 1), (50, 1), (51, 2)])
def test_number_past_the_end_gives_the_last_page(load_page, row_count, expected_number):
    assert load_page(row_count, number=9).number == expected_number


@pytest.mark.parametrize("number", ["", "0", "-1", "two", "9" * 30])
def test_invalid_number_gives_the_first_page(load_page, number):
    assert load_page(row_count=51, number=number).number == 1


@pytest.mark.parametrize(("number", "expected"), [(19, (1000, True)), (20, (1100, False))])
def test_count_is_capped_beyond_the_current_page(load_page, number, expected):
    page = load_page(row_count=1100, number=number)

    assert (page.row_count, page.is_count_capped) == expected
    assert page.has_next
