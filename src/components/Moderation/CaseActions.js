import { StyleSheet, View } from 'react-native';
import { useDecideCase } from '../../api/reports';
import { zCaseDecision } from '../../api/schemas.gen';
import {
  confirmAction,
  showActionSheet,
  showSnackbar,
} from '../../stores/overlays';
import { getDisplayName } from '../../utils/members';
import { translate } from '../../utils/translation';
import ButtonRow from '../Controls/ButtonRow';
import IconAction from '../Controls/IconAction';
import PillButton from '../Controls/PillButton';

const MENU_ICONS_BY_ACTION = {
  escalate: 'arrow-up-circle-outline',
  suspend: 'account-cancel-outline',
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  buttons: { flex: 1 },
  button: { minHeight: 40 },
});

/** Dismiss and Remove, and a menu with the other actions that the server allows the viewer. */
function CaseActions({ reportCase }) {
  const decision = useDecideCase();
  const name = getDisplayName(reportCase.subject);
  const menuActions = Object.keys(MENU_ICONS_BY_ACTION).filter((action) =>
    reportCase.actions.includes(action)
  );

  function getText(action, key) {
    return translate(`reports.actions.${action}.${key}`, { name });
  }

  function confirmDecision(action) {
    const clearsProfile =
      action === 'remove' && reportCase.targetType === 'profile';
    const reasonInput = {
      label: getText('suspend', 'reason'),
      schema: zCaseDecision.shape.reason.unwrap().unwrap().min(1),
      lineCount: 3,
    };
    confirmAction({
      title: getText(action, clearsProfile ? 'profileTitle' : 'title'),
      message: getText(action, clearsProfile ? 'profileMessage' : 'message'),
      input: action === 'suspend' ? reasonInput : undefined,
      confirmLabel: getText(action, 'confirm'),
      isDestructive: action === 'remove' || action === 'suspend',
      async onConfirm(reason) {
        await decision.mutateAsync({ caseId: reportCase.id, action, reason });
        showSnackbar(getText(action, 'done'));
      },
    });
  }

  function showMenu() {
    showActionSheet({
      actions: menuActions.map((action) => ({
        icon: MENU_ICONS_BY_ACTION[action],
        label: getText(action, 'label'),
        isDestructive: action === 'suspend',
        onPress: () => confirmDecision(action),
      })),
    });
  }

  return (
    <View style={styles.row}>
      <ButtonRow maxButtonWidth={190} style={styles.buttons}>
        <PillButton
          isSmall
          tone="neutral"
          label={getText('dismiss', 'label')}
          onPress={() => confirmDecision('dismiss')}
          style={styles.button}
        />
        <PillButton
          isSmall
          icon="trash-can-outline"
          label={getText('remove', 'label')}
          onPress={() => confirmDecision('remove')}
          style={styles.button}
        />
      </ButtonRow>
      {menuActions.length > 0 && (
        <IconAction
          icon="dots-horizontal"
          label={translate('reports.actions.more')}
          fill="surfaceVariant"
          size={40}
          onPress={showMenu}
        />
      )}
    </View>
  );
}

export default CaseActions;
