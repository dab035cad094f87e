import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COVER_PALETTES } from '../../constants/colors';
import { RADII, SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { isOpenToJoin } from '../../utils/events';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import IconTile from '../Display/IconTile';
import NoticeBanner from '../Display/NoticeBanner';
import StatusTag from '../Display/StatusTag';
import ThemedText from '../Display/ThemedText';
import ListRow from '../Lists/ListRow';
import RowGroup from '../Lists/RowGroup';
import LinkedText from '../Media/LinkedText';
import ScreenFrame from '../Screens/ScreenFrame';
import { usePullToRefresh } from '../Screens/usePullToRefresh';
import WideDetailScreen from '../Screens/WideDetailScreen';
import EventCover, { getEventArtwork } from './EventCover';
import EventFacts from './EventFacts';
import EventToolbar from './EventToolbar';
import RsvpFooter from './RsvpFooter';
import ShiftSection from './ShiftSection';

const COVER_HEIGHT = 112;
const WIDE_COVER_HEIGHT = 152;
const SHEET_OVERLAP = RADII.sheet;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  coverMargin: { paddingBottom: SHEET_OVERLAP + 6 },
  wideCover: { paddingTop: 64, paddingBottom: 8 },
  sheet: {
    flexGrow: 1,
    gap: 16,
    marginTop: -SHEET_OVERLAP,
    padding: SCREEN_MARGIN,
    paddingTop: 20,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  heading: { gap: 8 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chapterTag: { flexShrink: 1 },
});

function renderHeading(event) {
  return (
    <View style={styles.heading}>
      <View style={styles.tags}>
        <StatusTag label={translate(`events.kinds.${event.kind}`)} />
        <StatusTag
          tone="neutral"
          label={event.chapterName ?? translate('events.tags.statewide')}
          style={styles.chapterTag}
        />
        {event.seriesId && (
          <StatusTag
            tone="neutral"
            icon="repeat"
            label={translate('events.tags.weekly')}
          />
        )}
      </View>
      <ThemedText variant="headlineMedium" role="heading">
        {event.title}
      </ThemedText>
    </View>
  );
}

function renderDetails(event) {
  const isTabling = event.kind === 'tabling';
  return (
    <>
      {event.description !== '' && <LinkedText text={event.description} />}
      {isTabling && <ShiftSection event={event} />}
      {isTabling && isOpenToJoin(event) && (
        <RowGroup>
          <ListRow
            hasChevron
            leading={<IconTile icon="qrcode" />}
            title={translate('events.detail.qrTitle')}
            subtitle={translate('events.detail.qrMessage')}
            onPress={() =>
              openScreen('ChapterQrCode', { chapterId: event.chapterId })
            }
          />
        </RowGroup>
      )}
    </>
  );
}

function renderNotice(event) {
  if (event.cancelled) {
    return (
      <NoticeBanner
        tone="error"
        icon="calendar-remove-outline"
        title={translate('events.detail.cancelledTitle')}
        message={translate('events.detail.cancelledMessage')}
      />
    );
  }
  return isOpenToJoin(event) ? null : (
    <NoticeBanner
      tone="neutral"
      icon="history"
      message={translate('events.detail.ended')}
    />
  );
}

/** The whole detail screen of a loaded event. */
function EventOverview({ event, onRefresh }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const isWide = useWideLayout();
  const isFocused = useIsFocused();
  const { palette } = getEventArtwork(event);
  const coverFill = { backgroundColor: COVER_PALETTES[palette].background };

  if (isWide) {
    return (
      <WideDetailScreen
        hero={
          <View style={[coverFill, styles.wideCover]}>
            <EventCover event={event} height={WIDE_COVER_HEIGHT} />
          </View>
        }
        toolbar={<EventToolbar event={event} />}
        summary={<EventFacts event={event} />}
        footer={<RsvpFooter event={event} />}
        onRefresh={onRefresh}
      >
        {renderHeading(event)}
        {renderNotice(event)}
        {renderDetails(event)}
      </WideDetailScreen>
    );
  }
  return (
    <ScreenFrame
      hasArtworkTop
      background="surface"
      footer={<RsvpFooter event={event} />}
    >
      {isFocused && palette === 'amber' && (
        <StatusBar barStyle="dark-content" />
      )}
      <View style={[coverFill, { paddingTop: insets.top }]}>
        <EventToolbar event={event} />
      </View>
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <View style={[coverFill, styles.coverMargin]}>
          <EventCover event={event} height={COVER_HEIGHT} />
        </View>
        <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
          {renderHeading(event)}
          {renderNotice(event)}
          <EventFacts event={event} />
          {renderDetails(event)}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

export default EventOverview;
