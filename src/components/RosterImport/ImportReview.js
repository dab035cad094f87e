import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { isConnectionError } from '../../api/ApiError';
import { useImportPreview, useImportRoster } from '../../api/rosterImport';
import { SCREEN_MARGIN } from '../../constants/layout';
import { showErrorSnackbar } from '../../stores/overlays';
import { describeError, translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import PillButton from '../Controls/PillButton';
import SwitchRow from '../Lists/SwitchRow';
import EmptyState from '../Screens/EmptyState';
import PagedList from '../Screens/PagedList';
import ScreenFrame from '../Screens/ScreenFrame';
import ScrollContent from '../Screens/ScrollContent';
import ImportRow from './ImportRow';
import ImportSettings from './ImportSettings';
import OutcomeFilter from './OutcomeFilter';

const styles = StyleSheet.create({
  footer: { paddingBottom: 12, paddingTop: 4 },
  button: { marginHorizontal: SCREEN_MARGIN, marginTop: 8 },
  wideButton: { alignSelf: 'flex-end', minWidth: 240 },
  failure: { paddingHorizontal: 0, paddingTop: 0 },
  switchRow: { minHeight: 44, paddingVertical: 0 },
});

function describeFailure(error) {
  return error.code === 'malformed_csv'
    ? translate('errors.malformed_csv', { line: error.fields.line })
    : describeError(error);
}

/** The preview of `file`. Nothing is saved until the leader presses Import. */
function ImportReview({ header, file, chapterId, onChooseFile, onImported }) {
  const isWide = useWideLayout();
  const [options, setOptions] = useState({ chapterId });
  const [outcome, setOutcome] = useState(null);
  const [sendEmails, setSendEmails] = useState(true);
  const query = useImportPreview(file, options);
  const saving = useImportRoster(file);
  const preview = query.data;
  const rows = preview?.rows ?? [];
  const changes = rows.filter((row) =>
    ['invite', 'update'].includes(row.outcome)
  );

  function changeOptions(changedOptions) {
    setOptions({ ...options, ...changedOptions });
    setOutcome(null);
  }

  function importRows() {
    saving
      .mutateAsync({ ...options, sendEmails })
      .then(onImported, showErrorSnackbar);
  }

  const settings = (
    <ImportSettings
      file={file}
      preview={preview}
      options={options}
      onChange={changeOptions}
      onChooseFile={onChooseFile}
    />
  );

  if (query.error && !preview) {
    const action = isConnectionError(query.error)
      ? { label: translate('common.tryAgain'), onPress: () => query.refetch() }
      : {
          label: translate('rosterImport.chooseAnother'),
          onPress: onChooseFile,
        };
    return (
      <ScreenFrame header={header}>
        <ScrollContent contentStyle={styles.failure}>
          {settings}
          <EmptyState
            icon="file-alert-outline"
            title={translate('rosterImport.failedTitle')}
            message={describeFailure(query.error)}
            action={action}
          />
        </ScrollContent>
      </ScreenFrame>
    );
  }

  const footer = rows.length > 0 && (
    <View style={styles.footer}>
      {changes.some((row) => row.outcome === 'invite') && (
        <SwitchRow
          title={translate('rosterImport.sendEmails')}
          value={sendEmails}
          onValueChange={setSendEmails}
          style={styles.switchRow}
        />
      )}
      <PillButton
        label={translate('rosterImport.confirm', { count: changes.length })}
        disabled={changes.length === 0}
        isBusy={saving.isPending || query.isFetching}
        onPress={importRows}
        style={[styles.button, isWide && styles.wideButton]}
      />
    </View>
  );

  return (
    <ScreenFrame header={header} footer={footer}>
      <PagedList
        query={query}
        items={outcome ? rows.filter((row) => row.outcome === outcome) : rows}
        keyExtractor={(row) => String(row.rowNumber)}
        header={
          <>
            {settings}
            {rows.length > 0 && (
              <OutcomeFilter
                rows={rows}
                selectedOutcome={outcome}
                onSelect={setOutcome}
              />
            )}
          </>
        }
        renderItem={(row) => <ImportRow row={row} />}
        emptyState={
          (preview?.columns.length === 0 ||
            preview?.missingFields.length === 0) && (
            <EmptyState
              isCompact
              icon="file-hidden"
              title={translate('rosterImport.emptyTitle')}
              message={translate('rosterImport.emptyMessage')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}

export default ImportReview;
