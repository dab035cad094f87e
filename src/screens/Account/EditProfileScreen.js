import { useWindowDimensions } from 'react-native';
import { updateOwnProfile } from '../../api/accounts';
import { zProfileUpdate } from '../../api/schemas.gen';
import CoverArt from '../../components/Brand/CoverArt';
import MemberAvatar from '../../components/Display/MemberAvatar';
import FormScreen from '../../components/Forms/FormScreen';
import TextField from '../../components/Forms/TextField';
import { useApiForm } from '../../components/Forms/useApiForm';
import ImageField from '../../components/Media/ImageField';
import { CONTENT_MAX_WIDTH } from '../../constants/layout';
import { closeScreen } from '../../navigation/navigationRef';
import { showSnackbar } from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';

function EditProfileScreen() {
  const { id, name, gradYear, bio, avatarUrl, bannerUrl } = useViewer();
  const { width } = useWindowDimensions();
  const form = useApiForm({
    schema: zProfileUpdate,
    defaultValues: {
      name,
      gradYear: gradYear ?? undefined,
      bio,
      avatarId: undefined,
      bannerId: undefined,
    },
    async onSubmit(values) {
      await updateOwnProfile(values);
      showSnackbar(translate('editProfile.saved'));
      closeScreen();
    },
  });
  return (
    <FormScreen
      form={form}
      title={translate('editProfile.title')}
      submitLabel={translate('common.save')}
    >
      <ImageField
        form={form}
        name="avatarId"
        shape="avatar"
        label={translate('profile.avatar')}
        initialUrl={avatarUrl}
        placeholder={<MemberAvatar profile={{ id, name }} size={86} />}
      />
      <ImageField
        form={form}
        name="bannerId"
        shape="banner"
        label={translate('profile.banner')}
        initialUrl={bannerUrl}
        placeholder={
          <CoverArt
            id={id}
            pattern="rings"
            height={Math.min(width, CONTENT_MAX_WIDTH) / 3}
          />
        }
      />
      <TextField
        form={form}
        name="name"
        label={translate('fields.name')}
        autoComplete="name"
        autoCapitalize="words"
        nextName="gradYear"
      />
      <TextField
        form={form}
        name="gradYear"
        kind="integer"
        label={translate('fields.gradYear')}
        maxLength={4}
        nextName="bio"
      />
      <TextField
        form={form}
        name="bio"
        label={translate('fields.bio')}
        lineCount={4}
      />
    </FormScreen>
  );
}

export default EditProfileScreen;
