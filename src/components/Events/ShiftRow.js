import { StyleSheet, View } from 'react-native';
import moment from 'moment';
import { useShiftSignUp } from '../../api/events';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import {
  confirmAction,
  showErrorSnackbar,
  showSnackbar,
} from '../../stores/overlays';
import { isOpenToJoin } from '../../utils/events';
import { formatTimeRange, hasEnded, isMultiDay } from '../../utils/eventTimes';
import { translate } from '../../utils/translation';
import { useLargeText } from '../../utils/useLargeText';
import PillButton from '../Controls/PillButton';
import PressableSurface from '../Controls/PressableSurface';
import ThemedText from '../Display/ThemedText';
import AvatarRow from './AvatarRow';
import { useJoinedSnackbar } from './useJoinedSnackbar';

const styles = StyleSheet.create({
  shift: { paddingLeft: SCREEN_MARGIN, paddingRight: 12, paddingVertical: 8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  stackedSummary: { minWidth: '100%' },
  text: { flexShrink: 1 },
  button: { minWidth: 112, paddingHorizontal: 10 },
  overlap: { paddingBottom: 4 },
});

/** One shift with its volunteers, and the viewer's way in or out of it. */
function ShiftRow({ event, slot }) {
  const isTextLarge = useLargeText();
  const signUp = useShiftSignUp(event.id, slot.id);
  const showJoinedSnackbar = useJoinedSnackbar();
  const day = isMultiDay(event) ? moment(slot.startsAt).format('ddd D, ') : '';
  const time = day + formatTimeRange(slot);
  const vacancyCount = slot.maxVolunteers - slot.volunteerCount;
  const isOpen = isOpenToJoin(event);

  function takeShift() {
    signUp
      .mutateAsync(true)
      .then(
        () => showJoinedSnackbar(translate('events.shifts.joined', { time })),
        showErrorSnackbar
      );
  }

  function confirmWithdrawal() {
    confirmAction({
      title: translate('events.shifts.withdrawTitle'),
      message: translate('events.shifts.withdrawMessage', { time }),
      confirmLabel: translate('events.rsvp.withdraw'),
      cancelLabel: translate('events.rsvp.stay'),
      async onConfirm() {
        await signUp.mutateAsync(false);
        showSnackbar(translate('events.shifts.withdrawn'));
      },
    });
  }

  function getAction() {
    if (hasEnded(slot)) {
      return { name: 'ended', disabled: true };
    }
    if (slot.signedUp) {
      return {
        name: 'signedUp',
        tone: 'success',
        icon: 'check',
        onPress: confirmWithdrawal,
      };
    }
    return vacancyCount > 0
      ? { name: 'signUp', onPress: takeShift }
      : { name: 'full', disabled: true };
  }

  const { name: actionName, ...buttonProps } = getAction();
  const action = translate(`events.shifts.${actionName}`);
  return (
    <View style={styles.shift}>
      <View style={styles.row}>
        <PressableSurface
          disabled={slot.volunteerCount === 0}
          onPress={() =>
            openScreen('EventAttendees', { eventId: event.id, slotId: slot.id })
          }
          style={[styles.summary, isTextLarge && styles.stackedSummary]}
        >
          <View style={styles.text}>
            <ThemedText variant="titleSmall">{time}</ThemedText>
            <ThemedText variant="bodySmall" color="onSurfaceVariant">
              {translate('events.shifts.filled', slot)}
            </ThemedText>
          </View>
          <AvatarRow profiles={slot.volunteers} vacancyCount={vacancyCount} />
        </PressableSurface>
        {isOpen && (
          <PillButton
            isSmall
            label={action}
            aria-label={translate('events.shifts.actionLabel', {
              action,
              time,
            })}
            isBusy={signUp.isPending}
            style={styles.button}
            {...buttonProps}
          />
        )}
      </View>
      {isOpen && slot.overlap && !buttonProps.disabled && (
        <ThemedText variant="bodySmall" color="warning" style={styles.overlap}>
          {translate('events.shifts.overlap', {
            title: slot.overlap.title,
            time: formatTimeRange(slot.overlap),
          })}
        </ThemedText>
      )}
    </View>
  );
}

export default ShiftRow;
