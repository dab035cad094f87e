import moment from 'moment';
import { useWatch } from 'react-hook-form';
import { translate } from '../../utils/translation';
import DateTimeField from '../Forms/DateTimeField';

/** The `startsAt` and `endsAt` fields of `form`. Moving the start keeps the duration. */
function TimeRangeFields({ form }) {
  const { startsAt, endsAt } = useWatch({ control: form.control });

  function moveEnd(newStartsAt) {
    const durationMs = moment(endsAt).diff(startsAt);
    if (durationMs > 0) {
      form.setValue(
        'endsAt',
        moment(newStartsAt).add(durationMs).toISOString()
      );
    }
  }

  return (
    <>
      <DateTimeField
        form={form}
        name="startsAt"
        label={translate('conventionAdmin.fields.starts')}
        onChange={moveEnd}
      />
      <DateTimeField
        form={form}
        name="endsAt"
        label={translate('conventionAdmin.fields.ends')}
      />
    </>
  );
}

export default TimeRangeFields;
