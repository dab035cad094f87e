import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_IMPORT_BYTES } from '../../api/rosterImport';
import PillButton from '../../components/Controls/PillButton';
import ImportGuide from '../../components/RosterImport/ImportGuide';
import ImportReview from '../../components/RosterImport/ImportReview';
import EmptyState from '../../components/Screens/EmptyState';
import ScreenFooter from '../../components/Screens/ScreenFooter';
import ScreenFrame from '../../components/Screens/ScreenFrame';
import ScreenHeader from '../../components/Screens/ScreenHeader';
import ScrollContent from '../../components/Screens/ScrollContent';
import { useServices } from '../../context/servicesContext';
import { closeScreen } from '../../navigation/navigationRef';
import { showErrorSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';

const styles = StyleSheet.create({
  button: { flex: 1 },
  wideButton: { alignSelf: 'flex-start', marginTop: 12 },
});

function describeResult(result) {
  return Object.entries(result)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => translate(`rosterImport.result.${key}`, { count }))
    .join('\n');
}

/** Imports a roster in three steps: choose a file, review it, read the result. */
function RosterImportScreen({ route }) {
  const { documentPicker } = useServices();
  const isWide = useWideLayout();
  const [file, setFile] = useState(null);
  const [result, setResult] = useState(null);
  const header = <ScreenHeader title={translate('rosterImport.title')} />;

  async function chooseFile() {
    try {
      const pickedFile = await documentPicker.pickDocument('spreadsheet');
      if (pickedFile?.sizeBytes > MAX_IMPORT_BYTES) {
        showErrorSnackbar({ code: 'spreadsheet_too_large' });
      } else if (pickedFile) {
        setFile({ ...pickedFile, id: nanoid() });
      }
    } catch {
      showErrorSnackbar({ code: 'unreadable_spreadsheet' });
    }
  }

  if (result) {
    return (
      <ScreenFrame header={header}>
        <ScrollContent>
          <EmptyState
            icon="check-circle"
            title={translate('rosterImport.result.title')}
            message={describeResult(result)}
            action={{ label: translate('common.done'), onPress: closeScreen }}
          />
        </ScrollContent>
      </ScreenFrame>
    );
  }
  if (file) {
    return (
      <ImportReview
        key={file.id}
        header={header}
        file={file}
        chapterId={route.params?.chapterId}
        onChooseFile={chooseFile}
        onImported={setResult}
      />
    );
  }
  const chooseButton = (
    <PillButton
      icon="file-upload-outline"
      label={translate('rosterImport.chooseFile')}
      onPress={chooseFile}
      style={isWide ? styles.wideButton : styles.button}
    />
  );
  return (
    <ScreenFrame
      header={header}
      footer={!isWide && <ScreenFooter>{chooseButton}</ScreenFooter>}
    >
      <ScrollContent>
        <ImportGuide />
        {isWide && chooseButton}
      </ScrollContent>
    </ScreenFrame>
  );
}

export default RosterImportScreen;
