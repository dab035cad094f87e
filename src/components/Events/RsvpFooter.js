import { StyleSheet } from 'react-native';
import { useRsvp } from '../../api/events';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import {
  confirmAction,
  showErrorSnackbar,
  showSnackbar,
} from '../../stores/overlays';
import { countSeatsLeft, isOpenToJoin } from '../../utils/events';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import PressableSurface from '../Controls/PressableSurface';
import ThemedText from '../Display/ThemedText';
import ScreenFooter from '../Screens/ScreenFooter';
import AvatarRow from './AvatarRow';
import { useJoinedSnackbar } from './useJoinedSnackbar';

const styles = StyleSheet.create({
  attendees: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  count: { flexShrink: 1 },
  button: { minWidth: 140 },
});

/** Who is going, and the viewer's own RSVP. */
function RsvpFooter({ event }) {
  const rsvp = useRsvp(event.id);
  const showJoinedSnackbar = useJoinedSnackbar();
  const isOpen = isOpenToJoin(event);

  function joinEvent() {
    rsvp
      .mutateAsync(true)
      .then(
        () => showJoinedSnackbar(translate('events.rsvp.joined')),
        showErrorSnackbar
      );
  }

  function confirmWithdrawal() {
    confirmAction({
      title: translate('events.rsvp.withdrawTitle'),
      message: translate('events.rsvp.withdrawMessage', { title: event.title }),
      confirmLabel: translate('events.rsvp.withdraw'),
      cancelLabel: translate('events.rsvp.stay'),
      async onConfirm() {
        await rsvp.mutateAsync(false);
        showSnackbar(translate('events.rsvp.withdrawn'));
      },
    });
  }

  function getButtonProps() {
    if (event.going) {
      const label = translate('events.rsvp.going');
      return {
        label,
        tone: 'success',
        icon: 'check',
        onPress: confirmWithdrawal,
      };
    }
    if (countSeatsLeft(event) <= 0) {
      return { label: translate('events.rsvp.full'), disabled: true };
    }
    return {
      label: translate('events.rsvp.join'),
      // A tabling event's main action is taking a shift.
      tone: event.kind === 'tabling' ? 'tonal' : 'primary',
      icon: 'calendar-check-outline',
      onPress: joinEvent,
    };
  }

  return (
    <ScreenFooter>
      <PressableSurface
        disabled={event.rsvpCount === 0}
        onPress={() => openScreen('EventAttendees', { eventId: event.id })}
        style={styles.attendees}
      >
        {event.rsvpCount > 0 && (
          <AvatarRow isOverlapping profiles={event.attendees} size={28} />
        )}
        <ThemedText
          variant="bodyMedium"
          color="onSurfaceVariant"
          style={styles.count}
        >
          {translate(`events.detail.${isOpen ? 'goingCount' : 'pastCount'}`, {
            count: event.rsvpCount,
          })}
        </ThemedText>
      </PressableSurface>
      {isOpen && (
        <PillButton
          isBusy={rsvp.isPending}
          style={styles.button}
          {...getButtonProps()}
        />
      )}
    </ScreenFooter>
  );
}

export default RsvpFooter;
