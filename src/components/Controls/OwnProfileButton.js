import { getHitSlop } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { translate } from '../../utils/translation';
import MemberAvatar from '../Display/MemberAvatar';
import PressableSurface from './PressableSurface';

/** The viewer's avatar, which opens their profile. */
function OwnProfileButton() {
  const viewer = useViewer();
  return (
    <PressableSurface
      hitSlop={getHitSlop(40)}
      onPress={() => openScreen('Profile', { profileId: viewer.id })}
    >
      <MemberAvatar profile={viewer} label={translate('members.ownProfile')} />
    </PressableSurface>
  );
}

export default OwnProfileButton;
