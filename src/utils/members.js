import { translate } from './translation';

export function isLeader(profile) {
  return profile.role !== 'member';
}

export function isStateOfficer(profile) {
  return profile.role === 'state_officer';
}

export function canLeadChapter(profile, chapterId) {
  return (
    isStateOfficer(profile) ||
    (isLeader(profile) && profile.chapterId === chapterId)
  );
}

/** `profile` is null for a deleted account. */
export function getDisplayName(profile) {
  return profile?.name ?? translate('members.former');
}
