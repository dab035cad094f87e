import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useConvention } from '../../api/conventions';
import { fetchRegistrationExport } from '../../api/registrations';
import PillButton from '../../components/Controls/PillButton';
import SectionTabs from '../../components/Controls/SectionTabs';
import RegistrationList from '../../components/ConventionAdmin/RegistrationList';
import SalesTotals from '../../components/ConventionAdmin/SalesTotals';
import { useFileActions } from '../../components/Media/useFileActions';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import { showErrorSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';

const TAB_KEYS = ['people', 'totals'];

const styles = StyleSheet.create({ exportButton: { marginRight: 8 } });

function RegistrationsScreen({ route }) {
  const { conventionId, query } = route.params;
  const { data: convention } = useConvention({ conventionId });
  const [tabKey, setTabKey] = useState('people');
  const { saveTextFile } = useFileActions();
  const csvExport = useMutation({
    mutationFn: () => fetchRegistrationExport(conventionId),
    onSuccess: (csvFile) => saveTextFile(csvFile),
    onError: showErrorSnackbar,
  });
  return (
    <ScreenFrame
      isHeaderRaised
      background="surface"
      header={
        <>
          <ScreenHeader
            title={translate('registrations.title')}
            subtitle={convention?.title}
          >
            <PillButton
              isSmall
              tone="tonal"
              icon="tray-arrow-down"
              label={translate('registrations.export')}
              isBusy={csvExport.isPending}
              onPress={() => csvExport.mutate()}
              style={styles.exportButton}
            />
          </ScreenHeader>
          <SectionTabs
            tabs={TAB_KEYS.map((key) => ({
              key,
              label: translate(`registrations.tabs.${key}`),
            }))}
            selectedKey={tabKey}
            onSelect={setTabKey}
          />
        </>
      }
    >
      {tabKey === 'people' ? (
        <RegistrationList conventionId={conventionId} initialText={query} />
      ) : (
        <SalesTotals conventionId={conventionId} />
      )}
    </ScreenFrame>
  );
}

export default RegistrationsScreen;
