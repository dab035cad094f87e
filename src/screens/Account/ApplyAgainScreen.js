import { applyAgain } from '../../api/accounts';
import { zApplicationCreate } from '../../api/schemas.gen';
import ChapterField from '../../components/Forms/ChapterField';
import FormScreen from '../../components/Forms/FormScreen';
import { useApiForm } from '../../components/Forms/useApiForm';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

function ApplyAgainScreen() {
  const viewer = useViewer();
  const form = useApiForm({
    schema: zApplicationCreate,
    defaultValues: { chapterId: viewer.chapterId },
    fieldsByErrorCode: { chapter_unavailable: 'chapterId' },
    onSubmit: applyAgain,
  });
  return (
    <FormScreen
      form={form}
      title={translate('rejected.applyAgain')}
      description={translate('rejected.applyDescription')}
      icon="school-outline"
      submitLabel={translate('signUp.submit')}
      confirmsDiscard={false}
    >
      <ChapterField form={form} />
    </FormScreen>
  );
}

export default ApplyAgainScreen;
