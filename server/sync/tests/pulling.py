def pull_page(api_client, path, cursor=""):
    response = api_client.get(path, {"since": cursor})
    assert response.status_code == 200
    return response.json()


def pull_changes(api_client, path, cursor=""):
    """Follows `hasMore` and returns the pages merged into one."""
    items, removed_ids = [], []
    while True:
        page = pull_page(api_client, path, cursor)
        items += page["items"]
        removed_ids += page["removedIds"]
        cursor = page["cursor"]
        if not page["hasMore"]:
            return {"items": items, "removedIds": removed_ids, "cursor": cursor}


def get_item_ids(page):
    return sorted(item["id"] for item in page["items"])


def get_record_ids(*records):
    return sorted(str(record.pk) for record in records)
