import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import LoadedScreen from '../Screens/LoadedScreen';
import SkeletonBlock from '../Screens/SkeletonBlock';
import SkeletonPulse from '../Screens/SkeletonPulse';

const styles = StyleSheet.create({
  skeleton: { gap: 16, padding: SCREEN_MARGIN },
});

const FORM_SKELETON = (
  <SkeletonPulse style={styles.skeleton}>
    <SkeletonBlock height={56} radius={RADII.input} />
    <SkeletonBlock height={168} radius={RADII.input} />
    <SkeletonBlock height={48} radius={RADII.pill} />
  </SkeletonPulse>
);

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
      skeleton={FORM_SKELETON}
    />
  );
}

export default EditorLoader;
