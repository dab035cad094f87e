import { Fragment, useState } from 'react';
import FormSkeleton from '../Screens/FormSkeleton';
import LoadedScreen from '../Screens/LoadedScreen';

/**
 * Renders the form `children(item)` once `query` has a current item that the viewer can edit. A form
 * filled from a stale cache entry would revert newer edits. The form then stays mounted, even if its
 * item is deleted, so that typed text is not lost.
 */
function EditorLoader({ query, title, children }) {
  const [editedId, setEditedId] = useState(null);
  const item = query.data;
  const isCurrent = query.isSuccess && !query.isStale;

  if (item?.id === editedId) {
    return <Fragment key={editedId}>{children(item)}</Fragment>;
  }
  if (isCurrent && item.canEdit) {
    setEditedId(item.id);
  }
  const data = item?.canEdit === false ? null : undefined;
  return (
    <LoadedScreen
      query={{ ...query, data }}
      title={title}
      skeleton={<FormSkeleton />}
    />
  );
}

export default EditorLoader;
