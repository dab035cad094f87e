import pytest

from rostrum.forum.schemas import MAX_CATEGORY_COUNT
from tests.support.clients import get_error
from tests.support.community import create_thread


@pytest.fixture
async def category_ids(officer):
    return [category["id"] for category in await officer.list_items("/forum/categories")]


async def list_names(client):
    return [category["name"] for category in await client.list_items("/forum/categories")]


async def test_new_category_is_listed_last(officer, member):
    await officer.post_json("/forum/categories", {"name": "Fundraising"})

    assert (await list_names(member))[-1] == "Fundraising"


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/forum/categories"),
        ("PUT", "/forum/categories/{id}"),
        ("DELETE", "/forum/categories/{id}"),
        ("PUT", "/forum/category-order"),
    ],
)
async def test_president_cannot_change_categories(president, category_ids, method, path):
    body = {"name": "Fundraising", "categoryIds": category_ids}

    response = await president.request(method, path.format(id=category_ids[0]), json=body)

    assert get_error(response) == (403, "forbidden")


async def test_name_that_differs_only_in_case_is_refused(officer):
    response = await officer.post("/forum/categories", json={"name": " DEBATE "})

    assert get_error(response) == (409, "category_name_taken")


async def test_rename_may_change_only_the_case(officer, category_ids):
    await officer.put(f"/forum/categories/{category_ids[0]}", json={"name": "ORGANIZING"})

    assert (await list_names(officer))[0] == "ORGANIZING"


async def test_category_past_the_limit_is_refused(officer, category_ids):
    for index in range(len(category_ids), MAX_CATEGORY_COUNT):
        await officer.post_json("/forum/categories", {"name": f"Category {index}"})

    response = await officer.post("/forum/categories", json={"name": "Extra"})

    assert get_error(response) == (409, "too_many_categories")


async def test_reorder_changes_the_list(officer, category_ids):
    initial_names = await list_names(officer)

    await officer.put("/forum/category-order", json={"categoryIds": category_ids[::-1]})

    assert await list_names(officer) == initial_names[::-1]


async def test_reorder_that_omits_a_category_is_refused(officer, category_ids):
    response = await officer.put("/forum/category-order", json={"categoryIds": category_ids[1:]})

    assert get_error(response) == (409, "categories_changed")


async def test_category_with_threads_needs_a_destination(officer, category_ids):
    await create_thread(officer)

    response = await officer.delete(f"/forum/categories/{category_ids[0]}")

    assert get_error(response) == (409, "category_not_empty")


async def test_deletion_moves_threads_to_the_destination(officer, category_ids):
    await create_thread(officer)

    await officer.delete(f"/forum/categories/{category_ids[0]}?destinationId={category_ids[1]}")

    [thread] = await officer.list_items("/forum/threads")
    assert thread["category"]["name"] == "Debate"


async def test_last_category_cannot_be_deleted(officer, category_ids):
    for category_id in category_ids[1:]:
        (await officer.delete(f"/forum/categories/{category_id}")).raise_for_status()

    response = await officer.delete(f"/forum/categories/{category_ids[0]}")

    assert get_error(response) == (409, "last_category")
