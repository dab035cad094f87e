import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useController, useWatch } from 'react-hook-form';
import { useCreateEvent } from '../../api/events';
import { zEventCreate } from '../../api/schemas.gen';
import { showSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { formatFullDate } from '../../utils/eventTimes';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';
import FilterChip from '../Controls/FilterChip';
import ThemedText from '../Display/ThemedText';
import ChapterField from '../Forms/ChapterField';
import FormScreen from '../Forms/FormScreen';
import SelectField from '../Forms/SelectField';
import { useApiForm } from '../Forms/useApiForm';
import EventFields from './EventFields';

const CHAPTER_KINDS = ['chapter', 'tabling'];
const WEEK_COUNTS = [2, 3, 4, 5, 6, 8, 10, 12, 14, 16, 20, 26];

const styles = StyleSheet.create({
  kindField: { gap: 8 },
  kinds: { flexDirection: 'row', gap: 8 },
  kind: { flex: 1, minHeight: 40 },
});

function buildDefaultValues(kind, chapterId) {
  const tomorrow = moment().add(1, 'day').startOf('day');
  const [startHour, endHour] = kind === 'tabling' ? [10, 14] : [18, 19];
  return {
    kind,
    chapterId,
    title: '',
    location: '',
    description: '',
    startsAt: tomorrow.clone().hour(startHour).toISOString(),
    endsAt: tomorrow.clone().hour(endHour).toISOString(),
    capacity: null,
    slots: [],
    weekCount: 1,
  };
}

function listRepeatOptions(startsAt) {
  return [
    { value: 1, label: translate('events.editor.noRepeat') },
    ...WEEK_COUNTS.map((count) => ({
      value: count,
      label: translate('events.editor.weeks', { count }),
      description: translate('events.editor.lastWeek', {
        date: formatFullDate(moment(startsAt).add(count - 1, 'weeks')),
      }),
    })),
  ];
}

function NewEventForm({ initialKind, initialChapterId }) {
  const navigation = useNavigation();
  const viewer = useViewer();
  const creation = useCreateEvent();
  const isOfficer = isStateOfficer(viewer);
  const kinds = isOfficer ? [...CHAPTER_KINDS, 'state'] : CHAPTER_KINDS;
  const form = useApiForm({
    schema: zEventCreate,
    defaultValues: buildDefaultValues(
      kinds.includes(initialKind) ? initialKind : 'chapter',
      (isOfficer && initialChapterId) || viewer.chapterId
    ),
    async onSubmit(values) {
      // Values that were entered under another kind are no longer on screen.
      const hiddenValues =
        values.kind === 'tabling' ? { capacity: null } : { slots: [] };
      const event = await creation.mutateAsync({ ...values, ...hiddenValues });
      showSnackbar(
        translate('events.editor.published', { count: values.weekCount })
      );
      navigation.replace('EventDetail', { eventId: event.id });
    },
  });
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const startsAt = useWatch({ control, name: 'startsAt' });
  const kind = kindField.value;

  return (
    <FormScreen
      form={form}
      title={translate('events.new')}
      subtitle={isOfficer ? undefined : viewer.chapter.name}
      submitLabel={translate('events.editor.publish')}
    >
      <View style={styles.kindField}>
        <View role="radiogroup" style={styles.kinds}>
          {kinds.map((name) => (
            <FilterChip
              key={name}
              label={translate(`events.kinds.${name}`)}
              isSelected={name === kind}
              onPress={() => kindField.onChange(name)}
              style={styles.kind}
            />
          ))}
        </View>
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {translate(`events.editor.audiences.${kind}`)}
        </ThemedText>
      </View>
      {isOfficer && kind !== 'state' && <ChapterField form={form} />}
      <EventFields form={form} kind={kind}>
        <SelectField
          form={form}
          name="weekCount"
          label={translate('events.editor.repeat')}
          options={listRepeatOptions(startsAt)}
        />
      </EventFields>
    </FormScreen>
  );
}

export default NewEventForm;
