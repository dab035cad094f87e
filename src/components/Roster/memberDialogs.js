import {
  confirmMemberEmail,
  moveMember,
  reinstateMember,
  suspendMember,
} from '../../api/roster';
import { zStatusChange } from '../../api/schemas.gen';
import { confirmAction, showSnackbar } from '../../stores/overlays';
import { isLeader, isStateOfficer } from '../../utils/members';
import { translate } from '../../utils/translation';

/** `scope` holds the strings `title`, `message`, `confirm` and `done`; `values` fills them. */
function confirmMemberChange({
  scope,
  values,
  warning,
  onConfirm,
  ...options
}) {
  const message = translate(`${scope}.message`, values);
  confirmAction({
    title: translate(`${scope}.title`, values),
    message: warning ? `${message} ${warning}` : message,
    confirmLabel: translate(`${scope}.confirm`),
    async onConfirm(text) {
      await onConfirm(text);
      showSnackbar(translate(`${scope}.done`, values));
    },
    ...options,
  });
}

function buildReasonInput() {
  return {
    label: translate('applicants.reason'),
    schema: zStatusChange.shape.reason,
    lineCount: 3,
  };
}

export function confirmSuspension(member) {
  confirmMemberChange({
    scope: 'rosterMember.suspension',
    values: { name: member.name },
    warning: member.holdsPresidency && translate('rosterMember.presidencyEnds'),
    input: buildReasonInput(),
    isDestructive: true,
    onConfirm: (reason) => suspendMember(member.id, reason),
  });
}

export function confirmReinstatement(member) {
  confirmMemberChange({
    scope: 'rosterMember.reinstatement',
    values: { name: member.name },
    input: buildReasonInput(),
    onConfirm: (reason) => reinstateMember(member.id, reason),
  });
}

export function confirmAddress(member) {
  confirmMemberChange({
    scope: 'rosterMember.address',
    values: { name: member.name, email: member.email },
    onConfirm: () => confirmMemberEmail(member.id),
  });
}

export function confirmMove(member, chapter) {
  const losesChapterRole =
    member.holdsPresidency || (isLeader(member) && !isStateOfficer(member));
  confirmMemberChange({
    scope: 'rosterMember.move',
    values: {
      name: member.name,
      previous: member.chapter.name,
      chapter: chapter.name,
    },
    warning: losesChapterRole && translate('rosterMember.chapterRoleEnds'),
    onConfirm: () => moveMember(member.id, chapter.id),
  });
}
