import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useServices } from '../../context/servicesContext';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { resolveTypedCode, searchAttendees } from '../../utils/attendees';
import { formatTicketCode } from '../../utils/convention';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';
import SearchField from '../Controls/SearchField';
import EmptyState from '../Screens/EmptyState';
import ListSkeleton from '../Screens/ListSkeleton';
import PagedList from '../Screens/PagedList';
import RequestState from '../Screens/RequestState';
import AttendeeRow from './AttendeeRow';
import CheckInSummary from './CheckInSummary';
import ScannerPanel from './ScannerPanel';
import ScanResultCard from './ScanResultCard';
import { useAttendees } from './useAttendees';
import { useScanner } from './useScanner';

const styles = StyleSheet.create({
  controls: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  hidden: { display: 'none' },
});

function CheckInDesk({ conventionId }) {
  const { scanner } = useServices();
  const viewer = useViewer();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { query, ...list } = useAttendees(conventionId);
  const { scan, submitCode, submitCameraCode, undoScan, dismissScan } =
    useScanner(conventionId);
  const [text, setText] = useState('');
  const searchRef = useRef(null);
  const emptyKey = `checkIn.${text ? 'noMatch' : 'empty'}`;
  const saleAction = text !== '' &&
    isStateOfficer(viewer) && {
      icon: 'cash-register',
      label: translate('ticketSale.title'),
      onPress: () => openScreen('SellTicket', { conventionId, query: text }),
    };

  /** The phone goes back to its camera; the laptop back to the field that a USB scanner types in. */
  function prepareNextScan() {
    setText('');
    if (scanner) {
      Keyboard.dismiss();
    } else {
      searchRef.current.focus();
    }
  }

  function checkInCode(code) {
    if (code) {
      submitCode(code);
      prepareNextScan();
    }
  }

  function openRegistration() {
    openScreen('Registrations', {
      conventionId,
      query: formatTicketCode(scan.attendee.id),
    });
    dismissScan();
  }

  function changeText(newText) {
    setText(newText);
    dismissScan();
  }

  function renderDesk() {
    return (
      <>
        <View style={styles.controls}>
          <CheckInSummary conventionId={conventionId} {...list} />
          {scanner && (
            <View style={(text !== '' || isKeyboardVisible) && styles.hidden}>
              <ScannerPanel onScan={submitCameraCode} />
            </View>
          )}
          <SearchField
            ref={searchRef}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={({ nativeEvent }) =>
              checkInCode(resolveTypedCode(list.attendees, nativeEvent.text))
            }
            placeholder={translate(
              scanner ? 'checkIn.search' : 'checkIn.searchOrScan'
            )}
            autoFocus={!scanner}
            blurOnSubmit={false}
          />
        </View>
        <PagedList
          query={query}
          items={searchAttendees(list.attendees, text)}
          renderItem={(attendee) => (
            <AttendeeRow
              attendee={attendee}
              onCheckIn={() => checkInCode(attendee.id)}
            />
          )}
          emptyState={
            <EmptyState
              isCompact
              icon={text ? 'magnify' : 'ticket-outline'}
              title={translate(`${emptyKey}.title`)}
              message={translate(`${emptyKey}.message`)}
              action={saleAction}
            />
          }
        />
        {scan && (
          <ScanResultCard
            scan={scan}
            onTakePayment={
              isStateOfficer(viewer) ? openRegistration : undefined
            }
            onUndo={() => {
              undoScan();
              prepareNextScan();
            }}
            onDismiss={() => {
              dismissScan();
              prepareNextScan();
            }}
          />
        )}
      </>
    );
  }

  return (
    <RequestState query={query} skeleton={<ListSkeleton />}>
      {renderDesk}
    </RequestState>
  );
}

export default CheckInDesk;
