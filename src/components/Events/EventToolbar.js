import { StyleSheet, View } from 'react-native';
import { useCancelEvent } from '../../api/events';
import { closeScreen, openScreen } from '../../navigation/navigationRef';
import {
  confirmAction,
  showActionSheet,
  showSnackbar,
} from '../../stores/overlays';
import { formatFullDate, formatTimeRange } from '../../utils/eventTimes';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import { useShareActions } from '../Media/useShareActions';

const BUTTON_PROPS = { fill: 'surface', size: 40, iconSize: 22 };

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  backButton: { marginRight: 'auto' },
});

/** Back, Share and the leader's menu, above an event's cover. */
function EventToolbar({ event }) {
  const { shareText } = useShareActions();
  const cancellation = useCancelEvent(event.id);
  const { title, laterWeekCount } = event;

  function shareEvent() {
    shareText(
      translate('events.detail.shareText', {
        title,
        date: formatFullDate(event.startsAt),
        time: formatTimeRange(event),
        location: event.location,
        url: event.shareUrl,
      })
    );
  }

  function buildCancelAction(labelKey, includeLaterWeeks) {
    const label = translate(`events.cancellation.${labelKey}`);
    const count = includeLaterWeeks ? laterWeekCount + 1 : 1;
    const confirmation = {
      title: translate('events.cancellation.title', { count }),
      message: translate('events.cancellation.message', { title }),
      confirmLabel: translate('events.cancellation.confirm', { count }),
      cancelLabel: translate('events.cancellation.keep'),
      isDestructive: true,
      async onConfirm() {
        await cancellation.mutateAsync({ includeLaterWeeks });
        showSnackbar(translate('events.cancellation.done', { count }));
      },
    };
    return {
      label,
      icon: includeLaterWeeks ? 'repeat-off' : 'calendar-remove-outline',
      isDestructive: true,
      onPress: () => confirmAction(confirmation),
    };
  }

  function showLeaderMenu() {
    showActionSheet({
      title,
      actions: [
        {
          icon: 'pencil-outline',
          label: translate('events.detail.edit'),
          onPress: () => openScreen('EventEditor', { eventId: event.id }),
        },
        buildCancelAction(laterWeekCount > 0 ? 'thisWeek' : 'single', false),
        laterWeekCount > 0 && buildCancelAction('laterWeeks', true),
      ],
    });
  }

  return (
    <View style={styles.toolbar}>
      <IconAction
        icon="arrow-left"
        label={translate('common.back')}
        onPress={() => closeScreen()}
        style={styles.backButton}
        {...BUTTON_PROPS}
      />
      <IconAction
        icon="share-variant-outline"
        label={translate('events.detail.share')}
        onPress={shareEvent}
        {...BUTTON_PROPS}
      />
      {event.canEdit && (
        <IconAction
          icon="dots-horizontal"
          label={translate('events.detail.manage')}
          onPress={showLeaderMenu}
          {...BUTTON_PROPS}
        />
      )}
    </View>
  );
}

export default EventToolbar;
