import { updateStanding } from '../../api/roster';
import { zStandingUpdate } from '../../api/schemas.gen';
import {
  confirmAction,
  showActionSheet,
  showSnackbar,
} from '../../stores/overlays';
import { translate } from '../../utils/translation';

const ICONS_BY_STANDING = {
  good: 'check-circle-outline',
  probation: 'alert-outline',
  lapsed: 'clock-alert-outline',
};

/** `subject` names the members to the user; `selection` holds the request fields that select them. */
function confirmStanding({ standing, subject, selection, onDone }) {
  confirmAction({
    title: translate(`standingChange.titles.${standing}`, { subject }),
    message: translate(`standingChange.messages.${standing}`),
    input: {
      label: translate('standingChange.note'),
      schema: zStandingUpdate.shape.note,
      lineCount: 2,
    },
    confirmLabel: translate('standingChange.confirm'),
    async onConfirm(note) {
      const result = await updateStanding({ standing, note, ...selection });
      showSnackbar(
        translate('standingChange.done', { count: result.changedCount })
      );
      onDone?.();
    },
  });
}

/** Asks for the standing, then continues as `confirmStanding`. */
export function chooseStanding(options) {
  showActionSheet({
    title: translate('standingChange.choose', { subject: options.subject }),
    actions: Object.entries(ICONS_BY_STANDING).map(([standing, icon]) => ({
      icon,
      label: translate(`standings.${standing}`),
      subtitle: translate(`standingChange.effects.${standing}`),
      onPress: () => confirmStanding({ standing, ...options }),
    })),
  });
}
