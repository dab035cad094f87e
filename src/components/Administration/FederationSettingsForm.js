import { getTimeZone } from 'react-native-localize';
import { useUpdateFederationSettings } from '../../api/administration';
import { zFederationSettingsUpdate } from '../../api/schemas.gen';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import FormScreen from '../Forms/FormScreen';
import SelectField from '../Forms/SelectField';
import TextField from '../Forms/TextField';
import { useApiForm } from '../Forms/useApiForm';

const LABEL_KEYS_BY_TIME_ZONE = {
  'America/New_York': 'eastern',
  'America/Chicago': 'central',
  'America/Denver': 'mountain',
  'America/Phoenix': 'arizona',
  'America/Los_Angeles': 'pacific',
  'America/Anchorage': 'alaska',
  'Pacific/Honolulu': 'hawaii',
  'America/Puerto_Rico': 'atlantic',
};

/** The zones of the US states, the saved zone and the device's. */
function listTimeZoneOptions(savedZone) {
  const zones = Object.keys(LABEL_KEYS_BY_TIME_ZONE);
  return [...new Set([...zones, savedZone, getTimeZone()])].map((zone) => {
    const key = LABEL_KEYS_BY_TIME_ZONE[zone];
    return {
      value: zone,
      label: key ? translate(`federationSettings.zones.${key}`) : zone,
    };
  });
}

/** The form of FederationSettingsScreen, once `settings` has loaded. */
function FederationSettingsForm({ settings }) {
  const update = useUpdateFederationSettings();
  const form = useApiForm({
    schema: zFederationSettingsUpdate,
    defaultValues: settings,
    async onSubmit(values) {
      await update.mutateAsync(values);
      showSnackbar(translate('federationSettings.saved'));
      closeScreen();
    },
  });

  return (
    <FormScreen
      form={form}
      title={translate('federationSettings.title')}
      submitLabel={translate('common.save')}
    >
      <TextField
        form={form}
        name="name"
        label={translate('federationSettings.name')}
        autoCapitalize="words"
        nextName="codeOfConduct"
      />
      <SelectField
        form={form}
        name="timeZone"
        label={translate('federationSettings.timeZone')}
        hint={translate('federationSettings.timeZoneHint')}
        options={listTimeZoneOptions(settings.timeZone)}
      />
      <TextField
        form={form}
        name="codeOfConduct"
        label={translate('codeOfConduct.title')}
        hint={translate('federationSettings.codeOfConductHint')}
        lineCount={14}
      />
      <TextField
        form={form}
        name="paymentInstructions"
        label={translate('federationSettings.paymentInstructions')}
        hint={translate('federationSettings.paymentInstructionsHint')}
        lineCount={3}
      />
    </FormScreen>
  );
}

export default FederationSettingsForm;
