import { StyleSheet, View } from 'react-native';
import { useChannel } from '../../api/channels';
import { useImageMessages } from '../../api/messages';
import TappableImage from '../../components/Media/TappableImage';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import SkeletonBlock from '../../components/Screens/SkeletonBlock';
import SkeletonPulse from '../../components/Screens/SkeletonPulse';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { openMessage } from '../../navigation/openMessage';
import { showActionSheet } from '../../stores/overlays';
import { getChannelLabel } from '../../utils/messageText';
import { formatDayAndTime } from '../../utils/time';
import { translate } from '../../utils/translation';

const COLUMN_COUNT = 3;
const CELL_MARGIN = 2;
const SKELETON_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7, 8];

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SCREEN_MARGIN - CELL_MARGIN, paddingTop: 8 },
  cell: { padding: CELL_MARGIN },
  image: { aspectRatio: 1, borderRadius: RADII.thumbnail },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: `${100 / COLUMN_COUNT}%`, aspectRatio: 1 },
});

function showImageActions(message) {
  showActionSheet({
    actions: [
      {
        icon: 'message-text-outline',
        label: translate('sharedImages.showInConversation'),
        onPress: () => openMessage(message),
      },
    ],
  });
}

function renderImage(message) {
  return (
    <View style={styles.cell}>
      <TappableImage
        image={message.image}
        label={translate('sharedImages.photoSentAt', {
          time: formatDayAndTime(message.sentAt),
        })}
        onLongPress={() => showImageActions(message)}
        style={styles.image}
      />
    </View>
  );
}

function renderSkeleton() {
  return (
    <SkeletonPulse style={styles.skeleton}>
      {SKELETON_INDEXES.map((index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <SkeletonBlock height="100%" radius={RADII.thumbnail} />
        </View>
      ))}
    </SkeletonPulse>
  );
}

function SharedImagesScreen({ route }) {
  const { channelId } = route.params;
  const channel = useChannel(channelId);
  const messages = useImageMessages(channelId);
  return (
    <ScreenFrame
      background="surface"
      header={
        <ScreenHeader
          title={translate('sharedImages.title')}
          subtitle={channel && getChannelLabel(channel)}
        />
      }
    >
      <PagedList
        query={messages}
        items={messages.items.filter((message) => message.image)}
        numColumns={COLUMN_COUNT}
        contentContainerStyle={styles.grid}
        renderItem={renderImage}
        skeleton={renderSkeleton()}
        emptyState={
          <EmptyState
            icon="image-outline"
            title={translate('sharedImages.emptyTitle')}
            message={translate('sharedImages.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}

export default SharedImagesScreen;
