import { StyleSheet, View } from 'react-native';
import { translate } from '../../utils/translation';
import IconTile from '../Display/IconTile';
import SurfaceCard from '../Display/SurfaceCard';
import FieldMessage from '../Forms/FieldMessage';
import ListRow from '../Lists/ListRow';
import UploadProgressBar from '../Media/UploadProgressBar';
import { describeResource } from './resourceText';

const styles = StyleSheet.create({
  row: { paddingVertical: 12, paddingLeft: 12 },
  progress: { marginHorizontal: 12, marginBottom: 12 },
});

/** Shows a `useUploadField` result. `savedFile` is the resource whose file stays until another is picked. */
function FileField({ uploadField, savedFile }) {
  const { file, upload, progress, isUploading, canRetry, error, pick, retry } =
    uploadField;
  const shownFile = file ? upload : savedFile;
  const name = file?.name ?? savedFile?.title;
  return (
    <View>
      <SurfaceCard isPadded={false}>
        <ListRow
          leading={
            <IconTile
              icon={name ? 'file-document-outline' : 'tray-arrow-up'}
              tone={name ? 'tertiary' : 'tonal'}
              size={48}
            />
          }
          title={name ?? translate('hub.resources.pickFile')}
          subtitle={shownFile && describeResource(shownFile)}
          detail={
            name &&
            translate(canRetry ? 'common.retry' : 'hub.resources.replaceFile')
          }
          onPress={canRetry ? retry : pick}
          style={styles.row}
        />
        {isUploading && (
          <UploadProgressBar progress={progress} style={styles.progress} />
        )}
      </SurfaceCard>
      <FieldMessage error={error} hint={translate('hub.resources.fileHint')} />
    </View>
  );
}

export default FileField;
