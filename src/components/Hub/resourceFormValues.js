/** The resource form has a field for each kind of source, and submits the one that is selected. */
import { z } from 'zod';
import { zResourceContent } from '../../api/schemas.gen';
import { isWebUrl } from '../../utils/links';
import { translate } from '../../utils/translation';

export const RESOURCE_KINDS = ['file', 'photo', 'link'];

const { title } = zResourceContent.shape;

function addDefaultScheme(address) {
  return /^[a-z]+:/i.test(address) ? address : `https://${address}`;
}

const linkUrl = z
  .string()
  .min(1)
  .transform(addDefaultScheme)
  .refine((url) => isWebUrl(url) && /^\S+\.\S+$/.test(url), {
    error: () => translate('hub.resources.linkInvalid'),
  });

export const RESOURCE_FORM_SCHEMA = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('file'), title, fileId: z.uuid() }),
  z.object({ kind: z.literal('photo'), title, photoId: z.uuid() }),
  z.object({ kind: z.literal('link'), title, linkUrl }),
]);

function getResourceKind(resource) {
  if (resource?.linkUrl) {
    return 'link';
  }
  return resource?.image ? 'photo' : 'file';
}

/** `resource` is undefined for a new one. */
export function buildFormValues(resource) {
  const kind = getResourceKind(resource);
  return {
    kind,
    title: resource?.title ?? '',
    fileId: kind === 'file' && resource ? resource.fileId : null,
    photoId: resource?.image?.id ?? null,
    linkUrl: resource?.linkUrl ?? '',
  };
}

/** `values` is the output of RESOURCE_FORM_SCHEMA. */
export function buildRequestBody(values) {
  return {
    title: values.title,
    fileId: values.fileId ?? values.photoId,
    linkUrl: values.linkUrl,
  };
}
