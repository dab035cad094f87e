import { StyleSheet } from 'react-native';
import {
  confirmAccountDeletion,
  confirmSignOut,
} from '../../components/Account/accountDialogs';
import ConfirmEmailBanner from '../../components/Account/ConfirmEmailBanner';
import ThemedText from '../../components/Display/ThemedText';
import ListRow from '../../components/Lists/ListRow';
import MemberRow from '../../components/Lists/MemberRow';
import RowGroup from '../../components/Lists/RowGroup';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import AppearanceRow from '../../components/Settings/AppearanceRow';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

const styles = StyleSheet.create({
  label: { marginTop: 8, marginBottom: -4, marginLeft: 4 },
});

function renderLabel(key) {
  return (
    <ThemedText
      variant="labelSmall"
      color="onSurfaceVariant"
      role="heading"
      style={styles.label}
    >
      {translate(key)}
    </ThemedText>
  );
}

function SettingsScreen({ navigation }) {
  const viewer = useViewer();

  function renderLink(icon, titleKey, routeName) {
    return (
      <ListRow
        icon={icon}
        title={translate(titleKey)}
        hasChevron
        onPress={() => navigation.navigate(routeName)}
      />
    );
  }

  return (
    <ScreenFrame header={<ScreenHeader title={translate('settings.title')} />}>
      <ScrollContent>
        <ConfirmEmailBanner />
        <RowGroup>
          <MemberRow
            profile={viewer}
            subtitle={viewer.email}
            trailing={null}
            hasChevron
            accessibilityHint={translate('settings.editProfile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </RowGroup>
        {renderLabel('settings.preferences')}
        <RowGroup>
          {renderLink(
            'bell-outline',
            'settings.notifications',
            'NotificationSettings'
          )}
          <AppearanceRow />
          {viewer.status === 'active' &&
            renderLink(
              'account-cancel-outline',
              'settings.blocked',
              'BlockedMembers'
            )}
        </RowGroup>
        {renderLabel('settings.account')}
        <RowGroup>
          {renderLink('email-outline', 'settings.changeEmail', 'ChangeEmail')}
          {renderLink(
            'lock-outline',
            viewer.hasPassword
              ? 'settings.changePassword'
              : 'settings.setPassword',
            'ChangePassword'
          )}
          {renderLink('devices', 'settings.devices', 'Devices')}
        </RowGroup>
        <RowGroup>
          {renderLink('scale-balance', 'codeOfConduct.title', 'CodeOfConduct')}
          {renderLink('information-outline', 'settings.about', 'About')}
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="logout"
            title={translate('account.signOut')}
            onPress={confirmSignOut}
          />
          <ListRow
            icon="trash-can-outline"
            title={translate('account.delete')}
            isDestructive
            onPress={confirmAccountDeletion}
          />
        </RowGroup>
      </ScrollContent>
    </ScreenFrame>
  );
}

export default SettingsScreen;
