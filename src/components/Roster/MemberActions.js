import { useState } from 'react';
import { useChapters } from '../../api/federation';
import { openScreen } from '../../navigation/navigationRef';
import { useViewer } from '../../stores/session';
import { isLeader, isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';
import OptionSheet from '../Dialogs/OptionSheet';
import NoticeBanner from '../Display/NoticeBanner';
import ListRow from '../Lists/ListRow';
import RowGroup from '../Lists/RowGroup';
import {
  confirmAddress,
  confirmMove,
  confirmReinstatement,
  confirmSuspension,
} from './memberDialogs';
import { chooseRole } from './roleDialogs';
import { chooseStanding } from './standingDialogs';

/** The changes that the viewer may make to `member`, or the reason that there are none. */
function MemberActions({ member }) {
  const viewer = useViewer();
  const chapters = useChapters().data?.items ?? [];
  const [isChoosingChapter, setIsChoosingChapter] = useState(false);
  const { canManage } = member;
  const isOfficer = isStateOfficer(viewer);
  const isSuspended = member.status === 'suspended';

  const rows = [
    canManage && {
      icon: 'card-account-details-outline',
      title: translate('rosterMember.setStanding'),
      onPress: () =>
        chooseStanding({
          subject: member.name,
          selection: { profileIds: [member.id] },
        }),
    },
    isOfficer &&
      (!isSuspended || isLeader(member)) && {
        icon: 'account-star-outline',
        title: translate('rosterMember.changeRole'),
        onPress: () => chooseRole(member),
      },
    !isOfficer &&
      canManage &&
      !isSuspended && {
        icon: 'account-star-outline',
        title: translate('rosterMember.requestRole.title'),
        subtitle: translate('rosterMember.requestRole.subtitle'),
        onPress: () =>
          openScreen('NewSupportTicket', {
            subject: translate('rosterMember.requestRole.subject', {
              name: member.name,
            }),
          }),
      },
    isOfficer &&
      chapters.length > 0 && {
        icon: 'swap-horizontal',
        title: translate('rosterMember.moveChapter'),
        onPress: () => setIsChoosingChapter(true),
      },
    canManage &&
      !member.emailConfirmed && {
        icon: 'email-check-outline',
        title: translate('rosterMember.confirmAddress'),
        onPress: () => confirmAddress(member),
      },
    canManage &&
      isSuspended && {
        icon: 'account-reactivate-outline',
        title: translate('rosterMember.reinstate'),
        onPress: () => confirmReinstatement(member),
      },
    canManage &&
      !isSuspended && {
        icon: 'cancel',
        title: translate('rosterMember.suspend'),
        isDestructive: true,
        onPress: () => confirmSuspension(member),
      },
  ].filter(Boolean);

  function selectChapter(chapter) {
    if (chapter.id !== member.chapterId) {
      confirmMove(member, chapter);
    }
  }

  if (rows.length === 0) {
    const key = member.id === viewer.id ? 'ownAccount' : 'leaderAccount';
    return (
      <NoticeBanner
        icon="information-outline"
        tone="neutral"
        message={translate(`rosterMember.${key}`)}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {rows.map((row) => (
          <ListRow key={row.icon} hasChevron={!row.isDestructive} {...row} />
        ))}
      </RowGroup>
      <OptionSheet
        isVisible={isChoosingChapter}
        title={translate('rosterMember.moveChapter')}
        options={chapters.map(({ id, name, campus }) => ({
          value: id,
          label: name,
          description: campus,
        }))}
        selectedValue={member.chapterId}
        onSelect={(id) => selectChapter(chapters.find((one) => one.id === id))}
        onClose={() => setIsChoosingChapter(false)}
      />
    </>
  );
}

export default MemberActions;
