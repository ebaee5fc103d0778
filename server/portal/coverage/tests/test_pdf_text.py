import pytest

from portal.coverage.tests.pages import open_page, read_pdf_text
from workorders.tests.factories import WorkOrderFactory


@pytest.fixture
def read_order_text(client, organisation):
    """Returns the text in the PDF of an order with the given fields."""

    def read_text_of_new_order(**fields):
        order = WorkOrderFactory(organisation=organisation, **fields)
        return read_pdf_text(open_page(client, "order-pdf", order.pk))

    return read_text_of_new_order


@pytest.mark.parametrize("text", ["Ruoŧŧa Ŧ ǥǧǩʒǯ", "Fall ≥ 5 ‰", "Жовтень", "ŧ<b>&amp;ŧ"])
def test_pdf_prints_characters_that_the_primary_font_lacks(read_order_text, text):
    assert text in read_order_text(description=text)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Done 👍", "Done [thumbs up sign]"),
        ("⌀600", "[diameter sign]600"),
        ("\U0010fffd", "[U+10FFFD]"),
    ],
)
def test_pdf_names_a_character_that_no_font_has(read_order_text, text, expected):
    assert expected in read_order_text(description=text)


def test_pdf_footer_prints_characters_that_the_primary_font_lacks(read_order_text):
    assert "Ruoŧŧa · Created" in read_order_text(title="Ruoŧŧa")


def test_pdf_banner_fits_a_title_of_named_characters(read_order_text):
    assert read_order_text(title="🚧" * 80).replace(" ", "").count("[constructionsign]") >= 80
