from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from rostrum.context import Context
from rostrum.errors import NotFoundError
from rostrum.hub.access import require_hub_editor, require_hub_reader
from rostrum.hub.models import Resource
from rostrum.hub.schemas import ResourceContent, ResourceRead
from rostrum.media.references import build_image, get_own_upload
from rostrum.media.urls import sign_media_url
from rostrum.members.models import Profile
from rostrum.pagination import Page, PageRequest, fetch_page
from rostrum.realtime import topics
from rostrum.realtime.publishing import publish_invalidation
from rostrum.text_search import match_words


def build_resource(context: Context, viewer: Profile, resource: Resource) -> ResourceRead:
    file = resource.file
    return ResourceRead(
        id=resource.id,
        chapter_id=resource.chapter_id,
        title=resource.title,
        link_url=resource.link_url,
        file_id=file.id if file else None,
        file_url=sign_media_url(context.settings, file.id) if file else None,
        mime_type=file.mime_type if file else None,
        size_bytes=file.size_bytes if file else None,
        image=build_image(context, file),
        can_edit=viewer.can_lead_chapter(resource.chapter_id),
        created_at=resource.created_at,
    )


async def get_readable_resource(
    context: Context, viewer: Profile, resource_id: UUID, *, for_update: bool = False
) -> Resource:
    resource = await context.session.get(
        Resource,
        resource_id,
        options=[joinedload(Resource.file)],
        with_for_update={"of": Resource} if for_update else None,
    )
    if resource is None or not viewer.can_read_chapter(resource.chapter_id):
        raise NotFoundError("Resource", resource_id)
    return resource


async def publish_resource_change(context: Context, resource: Resource) -> None:
    await publish_invalidation(context, topics.list_reader_topics(resource.chapter_id), "resources")


async def list_resources(
    context: Context, viewer: Profile, chapter_id: UUID, query: str, page_request: PageRequest
) -> Page[ResourceRead]:
    require_hub_reader(viewer, chapter_id)
    search_text = func.normalize_search_text(Resource.title)
    return await fetch_page(
        context.session,
        select(Resource)
        .options(joinedload(Resource.file))
        .where(Resource.chapter_id == chapter_id, match_words(search_text, query)),
        page_request,
        sort_columns=[Resource.created_at, Resource.id],
        descending=True,
        build_item=lambda resource: build_resource(context, viewer, resource),
    )


async def load_resource(context: Context, viewer: Profile, resource_id: UUID) -> ResourceRead:
    resource = await get_readable_resource(context, viewer, resource_id)
    return build_resource(context, viewer, resource)


async def apply_content(
    context: Context, editor: Profile, resource: Resource, values: ResourceContent
) -> None:
    """Copy `values` to `resource`. An unchanged file may be another leader's upload."""
    if values.file_id is None:
        resource.file = None
    elif values.file_id != resource.file_id:
        resource.file = await get_own_upload(context, editor, values.file_id)
    resource.link_url = str(values.link_url) if values.link_url else None
    resource.title = values.title


async def create_resource(
    context: Context, editor: Profile, chapter_id: UUID, values: ResourceContent
) -> ResourceRead:
    require_hub_editor(editor, chapter_id)
    resource = Resource(chapter_id=chapter_id)
    await apply_content(context, editor, resource, values)
    context.session.add(resource)
    await context.session.flush()
    await publish_resource_change(context, resource)
    return build_resource(context, editor, resource)


async def update_resource(
    context: Context, editor: Profile, resource_id: UUID, values: ResourceContent
) -> ResourceRead:
    resource = await get_readable_resource(context, editor, resource_id, for_update=True)
    require_hub_editor(editor, resource.chapter_id)
    await apply_content(context, editor, resource, values)
    await publish_resource_change(context, resource)
    return build_resource(context, editor, resource)


async def delete_resource(context: Context, editor: Profile, resource_id: UUID) -> None:
    resource = await get_readable_resource(context, editor, resource_id, for_update=True)
    require_hub_editor(editor, resource.chapter_id)
    await context.session.delete(resource)
    await publish_resource_change(context, resource)
