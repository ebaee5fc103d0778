import re
from datetime import timedelta

import pytest

from common.exports.tables import ROAD_DATA_CREDIT
from portal.coverage.presentation import format_full_time
from portal.coverage.tests.pages import open_page, read_pdf, read_pdf_text, read_sheets, read_text
from registrations.tests.factories import PhotoFactory, RegistrationFactory
from registry.tests.factories import RegistryObjectFactory
from route_coverage.tests.factories import build_drive, create_event, get_time, record_track
from workorders.tests.factories import WorkOrderFactory

DECLARATION = "The activity is declared by the driver."


def get_key_figure(client, project, label):
    report = open_page(client, "report", project=project.pk).context["report"]
    return next(figure for figure in report.key_figures if figure.label == label)


def read_report_formats(client, project):
    return (
        read_text(open_page(client, "report", project=project.pk)),
        read_pdf_text(open_page(client, "project-pdf", project.pk)),
        read_sheets(open_page(client, "project-xlsx", project.pk)),
    )


def create_registration(project, **fields):
    return RegistrationFactory(
        organisation=project.organisation, project=project, created_at=get_time("12:00"), **fields
    )


@pytest.fixture
def project_with_work(supervisor, route):
    create_event(route.project, "01:00", "04:00")
    for start in ("01:00", "03:30"):
        record_track(route, build_drive(0, 2690, start))
    record_track(route, build_drive(0, 1800), activity="salting")
    record_track(route, build_drive(0, 3000), activity="transport")
    WorkOrderFactory(
        organisation=route.organisation, project=route.project, completed_at=get_time("12:00")
    )
    create_registration(route.project)
    return route.project


def test_key_figures_agree_in_every_format(client, project_with_work):
    expected_figures = {
        "Kilometres of work": 7.2,
        "Hours of work": 0.2,
        "Missed stretches": 1,
        "Overruns": 2,
        "Completed orders": 1,
        "Registrations": 1,
    }

    page_text, pdf_text, sheets = read_report_formats(client, project_with_work)

    assert expected_figures.items() <= dict(sheets["Summary"]).items()
    for text in (page_text, pdf_text):
        assert "7.2 Kilometres of work 0.20 Hours of work 1 Missed stretches 2 Overruns" in text
        assert "1 Completed orders 1 Registrations" in text


def test_work_per_activity_agrees_in_every_format(client, project_with_work):
    page_text, pdf_text, sheets = read_report_formats(client, project_with_work)

    assert sheets["Work per activity"] == [
        ("Ploughing", 2, 5.4, 0, 0.15),
        ("Salting", 1, 1.8, 0, 0.05),
        ("Total work", 3, 7.2, 0, 0.2),
        ("Transport (not work)", 1, 3, 0, 0.08),
    ]
    for text in (page_text, pdf_text):
        assert "Ploughing 2 5.4 0.0 0.15 Salting 1 1.8 0.0 0.05 Total work 3 7.2 0.0 0.20" in text


def test_route_coverage_agrees_in_every_format(client, project_with_work):
    page_text, pdf_text, sheets = read_report_formats(client, project_with_work)

    assert [row[3:] for row in sheets["Coverage"]] == [(3, 90, 300, 2)]
    assert "3.0 km 90% 300 m 2" in page_text
    assert "3.0 90.0 300 2" in pdf_text


def test_track_over_midnight_counts_only_on_the_day_it_starts(client, supervisor, route):
    record_track(route, build_drive(0, 3000, "23:59"))

    reports = [
        open_page(client, "report", start=day, end=day).context["report"]
        for day in ("2026-01-05", "2026-01-06")
    ]

    assert [report.work_total.kilometres for report in reports] == [3, 0]


def test_route_without_a_weather_event_reports_nothing_as_missed(client, supervisor, route):
    sheets = read_sheets(open_page(client, "project-xlsx", route.project_id))

    assert sheets["Missed stretches"] == []
    assert sheets["Coverage"][0][2] == "No weather event"


def test_reports_say_that_the_driver_declares_the_activity(client, supervisor, route):
    order = WorkOrderFactory(organisation=route.organisation)

    project_text = read_pdf_text(open_page(client, "project-pdf", route.project_id))
    order_text = read_pdf_text(open_page(client, "order-pdf", order.pk))
    summary = read_sheets(open_page(client, "project-xlsx", route.project_id))["Summary"]

    assert all(DECLARATION in text for text in (project_text, order_text, str(summary)))


def test_pdf_carries_the_road_data_credit(client, supervisor, route):
    assert ROAD_DATA_CREDIT in read_pdf_text(open_page(client, "project-pdf", route.project_id))


def test_reports_are_in_the_users_language(client, sign_in, route):
    sign_in(organisation=route.organisation, language="nb")
    record_track(route, build_drive(0, 3000))

    text = read_pdf_text(open_page(client, "project-pdf", route.project_id))
    sheets = read_sheets(open_page(client, "project-xlsx", route.project_id))

    assert "Brøyting 1 3,0" in text
    assert sheets["Spor"][0][2] == "Brøyting"


@pytest.mark.parametrize(
    "comment",
    ["<b>Rail</b> & <para>post", "W" * 2000, "Post\n" * 400],
    ids=["markup", "long", "many lines"],
)
def test_pdf_prints_a_comment_as_it_is(client, supervisor, route, comment):
    create_registration(route.project, comment=comment)

    text = read_pdf_text(open_page(client, "project-pdf", route.project_id))

    assert "".join(comment.split()) in text.replace(" ", "")


def test_pdf_says_when_a_registration_was_edited(client, supervisor, route):
    registration = create_registration(route.project)
    event = registration.events.create(actor=registration.created_by, action="edited")

    text = read_pdf_text(open_page(client, "project-pdf", route.project_id))

    assert f"Edited {format_full_time(event.created_at)}" in text


def test_pdf_keeps_the_line_breaks_of_a_comment(client, supervisor, route):
    create_registration(route.project, comment="Posts: 3\n12 m of rail")

    pages = read_pdf(open_page(client, "project-pdf", route.project_id)).pages

    assert "Posts: 3\n12 m of rail" in pages[-1].extract_text()


@pytest.mark.parametrize("limit_name", ["MAX_PHOTO_COUNT", "MAX_REGISTRATION_COUNT"])
def test_pdf_lists_registrations_beyond_the_limit_without_photos(
    client, supervisor, route, monkeypatch, limit_name
):
    monkeypatch.setattr(f"portal.coverage.reports.pdf_registrations.{limit_name}", 2)
    for number in range(3):
        registration = create_registration(route.project, comment=f"Rail {number}")
        PhotoFactory(created_by=registration.created_by, registration=registration)

    text = read_pdf_text(open_page(client, "project-pdf", route.project_id))

    assert sorted(re.findall(r"Rail \d", text)) == ["Rail 0", "Rail 1", "Rail 2"]
    assert text.partition("Registrations, continued without photos")[2].count("Rail") == 1


def test_pdf_says_when_a_table_is_incomplete(client, supervisor, route, monkeypatch):
    monkeypatch.setattr("portal.coverage.reports.pdf_document.MAX_TABLE_ROW_COUNT", 2)
    for hour in range(1, 4):
        create_event(route.project, f"0{hour}:00", f"0{hour}:30")

    text = read_pdf_text(open_page(client, "project-pdf", route.project_id))

    assert "Weather events Only the first 2 rows are printed." in text


def test_spreadsheet_keeps_a_changed_value_that_exceeds_a_cell(client, supervisor, route):
    labels = [f"1841 KV{number} S1D1 m100 KD1 m0–100" for number in range(1000, 2000)]
    route.changes.create(
        organisation=route.organisation,
        project=route.project,
        actor=supervisor,
        action="deleted",
        old_values={"ranges": labels},
    )

    sheets = read_sheets(open_page(client, "project-xlsx", route.project_id))

    assert " ".join(row[5] for row in sheets["Changes to the requirements"]).split(", ") == labels


def test_pdf_pages_name_the_page_count(client, supervisor, route):
    order = WorkOrderFactory(organisation=route.organisation, description="Line\n" * 70)

    text = read_pdf_text(open_page(client, "order-pdf", order.pk))

    assert re.findall(r"Page \d of \d", text) == ["Page 1 of 2", "Page 2 of 2"]


def test_order_pdf_says_that_a_completion_is_partial(client, supervisor, route):
    order = WorkOrderFactory(organisation=route.organisation, status="completed", is_partial=True)

    assert "Partly completed" in read_pdf_text(open_page(client, "order-pdf", order.pk))


def test_order_pdf_has_its_objects_and_the_photos_of_its_entries(client, supervisor, route):
    culvert = RegistryObjectFactory(organisation=route.organisation, name="Culvert 7")
    order = WorkOrderFactory(organisation=route.organisation, registry_objects=[culvert])
    entry = create_registration(route.project, work_order=order, comment="Cleared of ice")
    PhotoFactory(created_by=entry.created_by, registration=entry)

    [page] = read_pdf(open_page(client, "order-pdf", order.pk)).pages

    assert "Culvert 7" in page.extract_text()
    assert "Cleared of ice" in page.extract_text()
    assert len(page.images) == 2


def test_clients_report_names_no_track_or_object_outside_the_project(client, granted_client, route):
    record_track(route, build_drive(0, 3400), project_id=None, name="Private road")
    private_object = RegistryObjectFactory(organisation=route.organisation, name="Private culvert")
    create_registration(route.project, registry_object=private_object)

    text = read_pdf_text(open_page(client, "project-pdf", route.project_id))
    sheets = read_sheets(open_page(client, "project-xlsx", route.project_id))

    assert "Private" not in f"{text}{sheets}"
    assert [row[3:5] for row in sheets["Passages"]] == [("Truck 12", 3)]


@pytest.mark.parametrize("reader", ["supervisor", "granted_client"])
def test_registration_figure_links_to_the_rows_that_it_counts(client, request, route, reader):
    request.getfixturevalue(reader)
    order = WorkOrderFactory(organisation=route.organisation, project=route.project)
    create_registration(route.project)
    for work_order in (order, None):
        RegistrationFactory(
            organisation=route.organisation, work_order=work_order, created_at=get_time("12:00")
        )

    figure = get_key_figure(client, route.project, "Registrations")

    assert figure.value == client.get(figure.url).context["page"].row_count == 2


def test_order_figure_links_to_the_rows_that_it_counts(client, supervisor, route):
    for day_offset in (-1, 0, 1):
        completed_at = get_time("00:30") + timedelta(days=day_offset)
        WorkOrderFactory(
            organisation=route.organisation, project=route.project, completed_at=completed_at
        )

    figure = get_key_figure(client, route.project, "Completed orders")

    assert figure.value == client.get(figure.url).context["page"].row_count == 1
