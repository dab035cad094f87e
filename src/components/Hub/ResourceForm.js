import { StyleSheet, View } from 'react-native';
import { useController } from 'react-hook-form';
import { useSaveChapterResource } from '../../api/hub';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import FilterChip from '../Controls/FilterChip';
import FormScreen from '../Forms/FormScreen';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';
import ImageField from '../Media/ImageField';
import { useUploadField } from '../Media/useUploadField';
import FileField from './FileField';
import {
  buildFormValues,
  buildRequestBody,
  RESOURCE_FORM_SCHEMA,
  RESOURCE_KINDS,
} from './resourceFormValues';
import { useChapterName } from './useChapterName';

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  kind: { flexGrow: 1, minWidth: '30%' },
  hidden: { display: 'none' },
});

/** Adds a file, photo or link to the chapter, or edits `resource`. */
function ResourceForm({ resource, chapterId }) {
  const saving = useSaveChapterResource(chapterId, resource?.id);
  const defaultValues = buildFormValues(resource);
  const form = useApiForm({
    schema: RESOURCE_FORM_SCHEMA,
    defaultValues,
    async onSubmit(values) {
      await saving.mutateAsync(buildRequestBody(values));
      closeScreen();
      showSnackbar(translate('hub.resources.saved'));
    },
  });
  const { field: kindField } = useController({
    control: form.control,
    name: 'kind',
  });
  const uploadField = useUploadField({ form, name: 'fileId', purpose: 'file' });

  return (
    <FormScreen
      form={form}
      title={translate(resource ? 'hub.resources.edit' : 'hub.resources.new')}
      subtitle={useChapterName(chapterId)}
      submitLabel={translate('common.save')}
    >
      <TextField
        form={form}
        name="title"
        label={translate('hub.titleField')}
        // The file, photo or link follows, so Done only closes the keyboard.
        onSubmitEditing={undefined}
      />
      <View
        role="radiogroup"
        aria-label={translate('hub.resources.kindField')}
        style={styles.kinds}
      >
        {RESOURCE_KINDS.map((kind) => (
          <FilterChip
            key={kind}
            label={translate(`hub.resources.kinds.${kind}`)}
            isSelected={kind === kindField.value}
            onPress={() => kindField.onChange(kind)}
            style={styles.kind}
          />
        ))}
      </View>
      {kindField.value === 'file' && (
        <FileField
          uploadField={uploadField}
          savedFile={defaultValues.fileId ? resource : undefined}
        />
      )}
      {/* Unmounting the field would abort its upload and drop its preview. */}
      <View style={kindField.value !== 'photo' && styles.hidden}>
        <ImageField
          form={form}
          name="photoId"
          label={translate('hub.resources.kinds.photo')}
          shape="wide"
          initialUrl={resource?.image?.url}
        />
      </View>
      {kindField.value === 'link' && (
        <TextField
          form={form}
          name="linkUrl"
          kind="url"
          label={translate('hub.resources.linkField')}
        />
      )}
    </FormScreen>
  );
}

export default ResourceForm;
