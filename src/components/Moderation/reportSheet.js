import { createReport } from '../../api/reports';
import { zReportCreate } from '../../api/schemas.gen';
import { openScreen } from '../../navigation/navigationRef';
import {
  confirmAction,
  showActionSheet,
  showSnackbar,
} from '../../stores/overlays';
import { translate } from '../../utils/translation';

const ICONS_BY_REASON = {
  harassment: 'hand-back-left-outline',
  spam: 'email-alert-outline',
  impersonation: 'drama-masks',
  other: 'dots-horizontal-circle-outline',
};

function askForNote({ onReported, ...target }, reason) {
  confirmAction({
    title: translate(`reports.reasons.${reason}.label`),
    message: translate('reports.sheet.explanation'),
    input: {
      label: translate('reports.sheet.note'),
      schema: zReportCreate.shape.note,
      lineCount: 3,
    },
    confirmLabel: translate('reports.sheet.send'),
    async onConfirm(note) {
      await createReport({ ...target, reason, note });
      onReported?.();
      showSnackbar(translate('reports.sheet.sent'), {
        label: translate('reports.sheet.view'),
        onPress: () => openScreen('MyReports'),
      });
    },
  });
}

/**
 * Asks for a reason and a note, then reports `{targetType, targetId}`. The optional `onReported` runs
 * afterwards; a screen that shows only the target closes itself there.
 */
export function openReportSheet(target) {
  showActionSheet({
    title: translate(`reports.sheet.titles.${target.targetType}`),
    actions: Object.entries(ICONS_BY_REASON).map(([reason, icon]) => ({
      icon,
      label: translate(`reports.reasons.${reason}.label`),
      subtitle: translate(`reports.reasons.${reason}.description`),
      hasChevron: true,
      onPress: () => askForNote(target, reason),
    })),
  });
}
