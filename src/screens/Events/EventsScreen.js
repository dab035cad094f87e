import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useScrollToTop } from '@react-navigation/native';
import { useEvents } from '../../api/events';
import HeaderButton from '../../components/Controls/HeaderButton';
import IconAction from '../../components/Controls/IconAction';
import PillButton from '../../components/Controls/PillButton';
import ConventionBanner from '../../components/Convention/ConventionBanner';
import DayHeader from '../../components/Events/DayHeader';
import EventCard from '../../components/Events/EventCard';
import EventFilterRow, {
  FILTERS,
} from '../../components/Events/EventFilterRow';
import EventListSkeleton from '../../components/Events/EventListSkeleton';
import EmptyState from '../../components/Screens/EmptyState';
import PagedList from '../../components/Screens/PagedList';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { addDayRows } from '../../utils/eventTimes';
import { isLeader, isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';

const PAST_LINK_ROW = { id: 'past', type: 'pastLink' };

const styles = StyleSheet.create({
  newButton: { marginRight: 8 },
  banner: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  pastLink: { alignSelf: 'center', marginTop: 8 },
  card: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
});

function EventsScreen({ navigation, route: { params = {} } }) {
  const viewer = useViewer();
  const filter = FILTERS.includes(params.filter) ? params.filter : 'all';
  const chapterId =
    (isStateOfficer(viewer) && params.chapterId) || viewer.chapterId;
  const past = filter === 'past';
  const query = useEvents({ filter: past ? 'all' : filter, past, chapterId });
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const rows = addDayRows(query.items);
  const endsWithPastLink =
    filter === 'all' && rows.length > 0 && !query.hasNextPage;

  const pastAction = {
    tone: 'tonal',
    icon: 'history',
    label: translate('events.showPast'),
    onPress: () => navigation.setParams({ filter: 'past' }),
  };
  const creationAction = {
    icon: 'plus',
    label: translate('events.new'),
    onPress: () => openScreen('EventEditor', { kind: filter, chapterId }),
  };
  const browsingAction = {
    tone: 'tonal',
    label: translate('events.empty.browse'),
    onPress: () => navigation.setParams({ filter: 'all' }),
  };

  function renderRow(row) {
    switch (row.type) {
      case 'day':
        return <DayHeader title={row.title} detail={row.detail} />;
      case 'pastLink':
        return <PillButton isSmall style={styles.pastLink} {...pastAction} />;
      default:
        return <EventCard event={row} style={styles.card} />;
    }
  }

  return (
    <ScreenFrame
      header={
        <>
          <ScreenHeader isTab title={translate('events.title')}>
            <IconAction
              icon="qrcode"
              label={translate('events.qr.title')}
              onPress={() => openScreen('ChapterQrCode', { chapterId })}
            />
            {isLeader(viewer) && (
              <HeaderButton style={styles.newButton} {...creationAction} />
            )}
          </ScreenHeader>
          <EventFilterRow
            filter={filter}
            chapterId={isStateOfficer(viewer) ? chapterId : undefined}
            onChange={navigation.setParams}
          />
        </>
      }
    >
      <PagedList
        key={`${filter}:${chapterId}`}
        ref={listRef}
        query={query}
        items={endsWithPastLink ? [...rows, PAST_LINK_ROW] : rows}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        skeleton={<EventListSkeleton />}
        header={
          ['all', 'state'].includes(filter) ? (
            <View style={styles.banner}>
              <ConventionBanner />
            </View>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title={translate(`events.empty.${filter}.title`)}
            message={translate(`events.empty.${filter}.message`)}
            action={filter === 'all' ? pastAction : browsingAction}
          />
        }
      />
    </ScreenFrame>
  );
}

export default EventsScreen;
