import { buildApiUrl } from '../../api/client';
import { confirmAction, showSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';
import { useShareActions } from '../Media/useShareActions';
import { openReportSheet } from '../Moderation/reportSheet';

/** Returns builders of the action sheet rows that posts, comments, threads, replies and notes share. */
export function useEntryActions() {
  const viewer = useViewer();
  const { copyText, shareText } = useShareActions();
  return {
    buildCopyAction: (text) =>
      text !== '' && {
        icon: 'content-copy',
        label: translate('discussion.copyText'),
        onPress: () => copyText(text),
      },
    buildShareAction: (path) => ({
      icon: 'share-variant-outline',
      label: translate('discussion.shareLink'),
      onPress: () => shareText(buildApiUrl(`/app/${path}`)),
    }),
    buildReportAction: (targetType, entry, onReported) =>
      entry.author?.id !== viewer.id && {
        icon: 'flag-outline',
        label: translate('discussion.report'),
        onPress: () =>
          openReportSheet({ targetType, targetId: entry.id, onReported }),
      },
  };
}

export function buildEditAction(onPress) {
  return { icon: 'pencil-outline', label: translate('common.edit'), onPress };
}

/** Asks first, with the `title`, `message` and `done` strings under `stringsKey`. */
export function buildDeleteAction(stringsKey, deleteEntry) {
  return {
    icon: 'delete-outline',
    label: translate('common.delete'),
    isDestructive: true,
    onPress: () =>
      confirmAction({
        title: translate(`${stringsKey}.title`),
        message: translate(`${stringsKey}.message`),
        confirmLabel: translate('common.delete'),
        isDestructive: true,
        async onConfirm() {
          await deleteEntry();
          showSnackbar(translate(`${stringsKey}.done`));
        },
      }),
  };
}
