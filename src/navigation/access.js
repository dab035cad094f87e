import { isLeader, isStateOfficer } from '../utils/members';

function hasStatus(...statuses) {
  return ({ profile, needsNewPassword }) =>
    !needsNewPassword && statuses.includes(profile?.status);
}

const isActive = hasStatus('active');

/** A route's `access`: a predicate of the session that decides whether the screen is registered. */
export const ACCESS = {
  anyone: () => true,
  signedOut: ({ profile }) => !profile,
  resettingPassword: ({ needsNewPassword }) => needsNewPassword,
  signedIn: hasStatus('pending', 'active', 'rejected', 'suspended'),
  unsuspended: hasStatus('pending', 'active', 'rejected'),
  pending: hasStatus('pending'),
  rejected: hasStatus('rejected'),
  suspended: hasStatus('suspended'),
  member: isActive,
  leader: (session) => isActive(session) && isLeader(session.profile),
  stateOfficer: (session) =>
    isActive(session) && isStateOfficer(session.profile),
};
