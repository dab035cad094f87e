import { useDirectory } from '../../api/directory';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';
import NoticeBanner from '../Display/NoticeBanner';

/** Says why a lapsed member cannot register, and whom to ask. */
function LapsedNotice() {
  const viewer = useViewer();
  const { items } = useDirectory({
    chapterId: viewer.chapterId,
    role: 'chapter_president',
  });
  const president = items.find(({ id }) => id !== viewer.id);
  return (
    <NoticeBanner
      tone="error"
      icon="account-alert-outline"
      title={translate('convention.notices.lapsed.title')}
      message={
        president
          ? translate('convention.notices.lapsed.presidentMessage', president)
          : translate('convention.notices.lapsed.message', {
              chapter: viewer.chapter.name,
            })
      }
      action={
        president
          ? {
              label: translate('convention.askPresident'),
              onPress: () => openScreen('Profile', { profileId: president.id }),
            }
          : {
              label: translate('convention.askSupport'),
              onPress: () => openScreen('Support'),
            }
      }
    />
  );
}

export default LapsedNotice;
