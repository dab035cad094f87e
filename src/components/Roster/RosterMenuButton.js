import { fetchRosterExport } from '../../api/roster';
import { openScreen } from '../../navigation/navigationRef';
import { showActionSheet, showErrorSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';
import { useFileActions } from '../Media/useFileActions';

/** Opens import, export and invitations for the members who match `filter`. */
function RosterMenuButton({ filter }) {
  const { saveTextFile } = useFileActions();
  const { chapterId } = filter;

  async function exportRoster() {
    await saveTextFile(await fetchRosterExport(filter));
  }

  function showMenu() {
    showActionSheet({
      title: translate('roster.menu'),
      actions: [
        {
          icon: 'file-upload-outline',
          label: translate('roster.import'),
          subtitle: translate('roster.importHint'),
          onPress: () => openScreen('RosterImport', { chapterId }),
        },
        {
          icon: 'file-download-outline',
          label: translate('roster.export'),
          subtitle: translate('roster.exportHint'),
          onPress: () => exportRoster().catch(showErrorSnackbar),
        },
        {
          icon: 'email-fast-outline',
          label: translate('invitations.title'),
          subtitle: translate('invitations.subtitle'),
          onPress: () => openScreen('Invitations', { chapterId }),
        },
      ],
    });
  }

  return (
    <IconAction
      icon="dots-horizontal"
      label={translate('roster.menu')}
      color="onPrimaryContainer"
      fill="primaryContainer"
      onPress={showMenu}
    />
  );
}

export default RosterMenuButton;
