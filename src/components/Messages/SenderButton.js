import { getHitSlop } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useProfileSummary } from '../../stores/profiles';
import { translate } from '../../utils/translation';
import PressableSurface from '../Controls/PressableSurface';
import MemberAvatar from '../Display/MemberAvatar';

/** The sender's avatar, which opens their profile. */
function SenderButton({ senderId }) {
  const sender = useProfileSummary(senderId);
  if (!sender) {
    return <MemberAvatar />;
  }
  return (
    <PressableSurface
      hitSlop={getHitSlop(40)}
      onPress={() => openScreen('Profile', { profileId: senderId })}
    >
      <MemberAvatar
        profile={sender}
        label={translate('messages.openProfile', { name: sender.name })}
      />
    </PressableSurface>
  );
}

export default SenderButton;
