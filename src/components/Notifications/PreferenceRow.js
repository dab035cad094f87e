import { useSetNotificationPreference } from '../../api/notifications';
import { showErrorSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import SwitchRow from '../Lists/SwitchRow';

/** One category's switch. It moves at once, and moves back if saving fails. */
function PreferenceRow({ category, icon, isEnabled }) {
  const { mutate, isPending, variables } =
    useSetNotificationPreference(category);
  return (
    <SwitchRow
      icon={icon}
      title={translate(`notifications.categories.${category}.title`)}
      subtitle={translate(`notifications.categories.${category}.detail`)}
      value={isPending ? variables : isEnabled}
      onValueChange={(value) => mutate(value, { onError: showErrorSnackbar })}
    />
  );
}

export default PreferenceRow;
