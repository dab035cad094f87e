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
import EventCover, { getEventArtwork } from './EventCover';
import EventFacts from './EventFacts';
import EventToolbar from './EventToolbar';
import RsvpFooter from './RsvpFooter';
import ShiftSection from './ShiftSection';

const COVER_HEIGHT = 112;
const SHEET_OVERLAP = RADII.sheet;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  coverMargin: { paddingBottom: SHEET_OVERLAP + 6 },
  wideToolbar: {
    marginTop: 16,
    marginHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  wideCover: {
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: SHEET_OVERLAP,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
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
  const isTabling = event.kind === 'tabling';

  return (
    <ScreenFrame
      hasArtworkTop
      background="surface"
      footer={<RsvpFooter event={event} />}
    >
      {isFocused && palette === 'amber' && (
        <StatusBar barStyle="dark-content" />
      )}
      <View
        style={[
          coverFill,
          { paddingTop: insets.top },
          isWide && styles.wideToolbar,
        ]}
      >
        <EventToolbar event={event} />
      </View>
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <View
          style={[coverFill, isWide ? styles.wideCover : styles.coverMargin]}
        >
          <EventCover event={event} height={COVER_HEIGHT} />
        </View>
        <View style={[styles.sheet, { backgroundColor: colors.surface }]}>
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
          {renderNotice(event)}
          <EventFacts event={event} />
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
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

export default EventOverview;
