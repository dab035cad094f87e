import moment from 'moment';
import { useWatch } from 'react-hook-form';
import { findPeriodError, offsetSlot, offsetTime } from '../../utils/shifts';
import { describeError, translate } from '../../utils/translation';
import DateTimeField from '../Forms/DateTimeField';
import TextField from '../Forms/TextField';
import ShiftListField from './ShiftListField';

/** The fields that creating and editing share. `children` follow the times. */
function EventFields({ form, kind, children }) {
  const [startsAt, endsAt] = useWatch({
    control: form.control,
    name: ['startsAt', 'endsAt'],
  });
  const period = { startsAt, endsAt };
  const errorCode = findPeriodError(period);

  function moveWithStart(start, previousStart) {
    const offsetMs = moment(start).diff(previousStart);
    const slots = form.getValues('slots');
    form.setValue('endsAt', offsetTime(form.getValues('endsAt'), offsetMs));
    form.setValue(
      'slots',
      slots.map((slot) => offsetSlot(slot, offsetMs))
    );
  }

  return (
    <>
      <TextField
        form={form}
        name="title"
        label={translate('events.editor.name')}
        nextName="location"
      />
      <TextField
        form={form}
        name="location"
        label={translate('events.editor.location')}
        hint={translate('events.editor.locationHint')}
        nextName="description"
      />
      <TextField
        form={form}
        name="description"
        label={translate('events.editor.description')}
        lineCount={3}
      />
      <DateTimeField
        form={form}
        name="startsAt"
        label={translate('events.editor.startsAt')}
        onChange={moveWithStart}
      />
      <DateTimeField
        form={form}
        name="endsAt"
        label={translate('events.editor.endsAt')}
        errorMessage={errorCode && describeError({ code: errorCode })}
      />
      {children}
      {kind === 'tabling' ? (
        <ShiftListField form={form} period={period} />
      ) : (
        <TextField
          form={form}
          name="capacity"
          kind="integer"
          label={translate('events.editor.capacity')}
          // The number pad's Done key should close the keyboard, not publish the event.
          onSubmitEditing={undefined}
        />
      )}
    </>
  );
}

export default EventFields;
