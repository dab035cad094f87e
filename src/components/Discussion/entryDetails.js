import { formatAge } from '../../utils/time';
import { translate } from '../../utils/translation';

/** Returns the `details` of an AuthorLine for a post, comment, thread or reply. */
export function listEntryDetails({ createdAt, editedAt }) {
  return [formatAge(createdAt), editedAt && translate('discussion.edited')];
}
