import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { saveConvention } from '../../api/conventions';
import { zConventionInput } from '../../api/schemas.gen';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import FormScreen from '../Forms/FormScreen';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';
import { requireEndAfterStart } from './formRules';
import TimeRangeFields from './TimeRangeFields';

function createDefaults() {
  const start = moment().add(2, 'months').startOf('day').hour(9);
  return {
    title: '',
    location: '',
    description: '',
    startsAt: start.toISOString(),
    endsAt: start.clone().add(1, 'day').hour(17).toISOString(),
  };
}

/** Edits `convention`, or creates a draft without one. */
function ConventionForm({ convention }) {
  const navigation = useNavigation();
  const { title, location, description, startsAt, endsAt } =
    convention ?? createDefaults();
  const form = useApiForm({
    schema: requireEndAfterStart(zConventionInput),
    defaultValues: { title, location, description, startsAt, endsAt },
    async onSubmit(values) {
      const { id } = await saveConvention(convention?.id, values);
      if (convention) {
        showSnackbar(translate('conventionAdmin.saved'));
        closeScreen();
      } else {
        navigation.replace('ManageConvention', { conventionId: id });
      }
    },
  });
  const mode = convention ? 'edit' : 'create';
  return (
    <FormScreen
      form={form}
      title={translate(`conventionAdmin.${mode}.title`)}
      description={translate(
        convention?.published
          ? 'conventionAdmin.publishedHint'
          : 'conventionAdmin.draftHint'
      )}
      submitLabel={translate(`conventionAdmin.${mode}.submit`)}
    >
      <TextField
        form={form}
        name="title"
        label={translate('conventionAdmin.fields.title')}
        nextName="location"
      />
      <TextField
        form={form}
        name="location"
        label={translate('conventionAdmin.fields.location')}
        nextName="description"
      />
      <TimeRangeFields form={form} />
      <TextField
        form={form}
        name="description"
        label={translate('conventionAdmin.fields.description')}
        lineCount={4}
      />
    </FormScreen>
  );
}

export default ConventionForm;
