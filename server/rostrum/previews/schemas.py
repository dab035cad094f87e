from rostrum.media.references import ImageRead
from rostrum.schemas import Schema


class LinkPreviewRead(Schema):
    url: str
    host: str
    title: str
    description: str
    image: ImageRead | None


class PreviewLookupRead(Schema):
    """A null `preview` means that the link is shown as plain text."""

    preview: LinkPreviewRead | None
