import { Image, StyleSheet } from 'react-native';
import { buildApiUrl } from '../../api/client';
import { useDeleteChapterResource } from '../../api/hub';
import { RADII } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { showActionSheet } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import {
  buildDeleteAction,
  buildEditAction,
} from '../Discussion/useEntryActions';
import IconTile from '../Display/IconTile';
import SurfaceCard from '../Display/SurfaceCard';
import ListRow from '../Lists/ListRow';
import { useFileActions } from '../Media/useFileActions';
import { useOpenLink } from '../Media/useOpenLink';
import { useShareActions } from '../Media/useShareActions';
import { describeResource } from './resourceText';

const TILE_SIZE = 48;

const styles = StyleSheet.create({
  row: { paddingVertical: 12, paddingLeft: 12, paddingRight: 56 },
  thumbnail: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.input },
  options: { position: 'absolute', top: '50%', right: 8, marginTop: -22 },
});

function renderTile({ id, image, linkUrl }) {
  if (image) {
    return (
      <Image
        key={id}
        aria-hidden
        source={{ uri: buildApiUrl(image.thumbnailUrl) }}
        style={styles.thumbnail}
      />
    );
  }
  return (
    <IconTile
      icon={linkUrl ? 'link-variant' : 'file-document-outline'}
      tone={linkUrl ? 'tonal' : 'tertiary'}
      size={TILE_SIZE}
    />
  );
}

function ResourceCard({ resource }) {
  const { title, linkUrl } = resource;
  const file = {
    url: resource.fileUrl,
    name: title,
    mimeType: resource.mimeType,
  };
  const { openFile, shareFile } = useFileActions();
  const { copyText, shareText } = useShareActions();
  const openLink = useOpenLink();
  const deletion = useDeleteChapterResource();

  function showOptions() {
    showActionSheet({
      title,
      actions: [
        {
          icon: 'share-variant-outline',
          label: translate('hub.resources.share'),
          onPress: () => (linkUrl ? shareText(linkUrl) : shareFile(file)),
        },
        linkUrl && {
          icon: 'content-copy',
          label: translate('hub.resources.copyLink'),
          onPress: () => copyText(linkUrl),
        },
        resource.canEdit &&
          buildEditAction(() =>
            openScreen('EditResource', { resourceId: resource.id })
          ),
        resource.canEdit &&
          buildDeleteAction('hub.resources.deletion', () =>
            deletion.mutateAsync(resource.id)
          ),
      ],
    });
  }

  return (
    <SurfaceCard isPadded={false}>
      <ListRow
        leading={renderTile(resource)}
        title={title}
        subtitle={describeResource(resource)}
        onPress={() => (linkUrl ? openLink(linkUrl) : openFile(file))}
        style={styles.row}
      />
      <IconAction
        icon="dots-horizontal"
        label={translate('hub.resources.options', { title })}
        color="onSurfaceVariant"
        iconSize={22}
        onPress={showOptions}
        style={styles.options}
      />
    </SurfaceCard>
  );
}

export default ResourceCard;
