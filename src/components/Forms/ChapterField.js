import { useChapters } from '../../api/federation';
import { describeError, translate } from '../../utils/translation';
import NoticeBanner from '../Display/NoticeBanner';
import SelectField from './SelectField';

/** Picks an active chapter into the form's `chapterId`. */
function ChapterField({ form }) {
  const { data, error, refetch } = useChapters();
  if (error && !data) {
    return (
      <NoticeBanner
        icon="cloud-off-outline"
        title={translate('forms.chaptersFailed')}
        message={describeError(error)}
        action={{ label: translate('common.retry'), onPress: () => refetch() }}
      />
    );
  }
  const options = (data?.items ?? []).map(({ id, name, campus }) => ({
    value: id,
    label: name,
    description: campus,
  }));
  return (
    <SelectField
      form={form}
      name="chapterId"
      label={translate('fields.chapter')}
      options={options}
    />
  );
}

export default ChapterField;
