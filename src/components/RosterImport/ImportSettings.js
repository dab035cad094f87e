import { StyleSheet, View } from 'react-native';
import { useChapters } from '../../api/federation';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useViewer } from '../../stores/session';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import IconTile from '../Display/IconTile';
import NoticeBanner from '../Display/NoticeBanner';
import SectionHeader from '../Display/SectionHeader';
import ListRow from '../Lists/ListRow';
import RowGroup from '../Lists/RowGroup';
import ChoiceRow from './ChoiceRow';
import ColumnMatching from './ColumnMatching';

const styles = StyleSheet.create({
  settings: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  fileRow: { paddingRight: 4 },
});

/** The chosen file and how it is read. `onChange` receives the changed fields of `options`. */
function ImportSettings({ file, preview, options, onChange, onChooseFile }) {
  const viewer = useViewer();
  const chapters = useChapters().data?.items ?? [];
  const hasChapterColumn = preview?.columns.some(
    ({ field }) => field === 'chapter'
  );

  return (
    <View style={styles.settings}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="file-table-outline" tone="success" />}
          title={file.name}
          accessory={
            <PillButton
              isSmall
              tone="link"
              label={translate('rosterImport.changeFile')}
              onPress={onChooseFile}
            />
          }
          style={styles.fileRow}
        />
        {preview?.sheetNames.length > 1 && (
          <ChoiceRow
            title={translate('rosterImport.sheet')}
            options={preview.sheetNames.map((label, value) => ({
              value,
              label,
            }))}
            value={preview.sheetIndex}
            onChange={(sheetIndex) =>
              onChange({ sheetIndex, columns: undefined })
            }
          />
        )}
        {isStateOfficer(viewer) && (
          <ChoiceRow
            title={translate('rosterImport.chapter')}
            subtitle={hasChapterColumn && translate('rosterImport.chapterHint')}
            options={chapters.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={options.chapterId ?? viewer.chapterId}
            onChange={(chapterId) => onChange({ chapterId })}
          />
        )}
      </RowGroup>
      {preview?.columns.length > 0 && (
        <>
          <SectionHeader title={translate('rosterImport.columns')} />
          {preview.missingFields.length > 0 && (
            <NoticeBanner
              icon="alert-circle-outline"
              message={translate(
                `rosterImport.missing.${preview.missingFields[0]}`
              )}
            />
          )}
          <ColumnMatching
            preview={preview}
            onChange={(columns) => onChange({ columns })}
          />
        </>
      )}
    </View>
  );
}

export default ImportSettings;
