import { assignRole, fetchRosterMember } from '../../api/roster';
import {
  confirmAction,
  showActionSheet,
  showErrorSnackbar,
  showSnackbar,
} from '../../stores/overlays';
import { getViewer } from '../../stores/session';
import { isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';

const ICONS_BY_ROLE = {
  member: 'account-outline',
  chapter_officer: 'account-tie-outline',
  chapter_president: 'gavel',
  state_officer: 'star-outline',
};

function describePresidencyChange(member) {
  const president = member.chapterPresident;
  const sentences = [];
  if (president) {
    const key = isStateOfficer(president) ? 'replacesOfficer' : 'demotes';
    sentences.push(translate(`roleChange.${key}`, { name: president.name }));
  }
  if (isStateOfficer(member)) {
    sentences.push(translate('roleChange.staysOfficer', { name: member.name }));
  }
  return sentences;
}

function describeOtherChange(member, role) {
  const presidencyKey = role === 'state_officer' ? 'staysPresident' : 'vacates';
  const values = { name: member.name, chapter: member.chapter.name };
  return [
    member.holdsPresidency && translate(`roleChange.${presidencyKey}`, values),
    member.id === getViewer().id && translate('roleChange.stepsDown'),
  ].filter(Boolean);
}

async function confirmRole(profileId, role) {
  const member = await fetchRosterMember(profileId);
  const values = { name: member.name, chapter: member.chapter.name };
  const consequences =
    role === 'chapter_president'
      ? describePresidencyChange(member)
      : describeOtherChange(member, role);
  confirmAction({
    title: translate(`roleChange.titles.${role}`, values),
    message: consequences.join(' ') || translate(`roleChange.powers.${role}`),
    confirmLabel: translate('roleChange.confirm'),
    async onConfirm() {
      await assignRole(profileId, role);
      showSnackbar(translate(`roleChange.done.${role}`, values));
    },
  });
}

function canAssignRole(member, role) {
  const hasRole =
    role === member.role ||
    (role === 'chapter_president' && member.holdsPresidency);
  return !hasRole && (member.status === 'active' || role === 'member');
}

/** Asks a state officer for the new role of `member`, and shows its consequences before saving. */
export function chooseRole(member) {
  const roles = Object.keys(ICONS_BY_ROLE).filter((role) =>
    canAssignRole(member, role)
  );
  showActionSheet({
    title: translate('roleChange.choose', { name: member.name }),
    actions: roles.map((role) => ({
      icon: ICONS_BY_ROLE[role],
      label: translate(`roles.${role}`),
      subtitle: translate(`roleChange.powers.${role}`),
      onPress: () => confirmRole(member.id, role).catch(showErrorSnackbar),
    })),
  });
}
