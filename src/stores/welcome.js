import AsyncStorage from '@react-native-async-storage/async-storage';
import moment from 'moment';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const WELCOME_DAY_COUNT = 14;

const useWelcomeStore = create(
  persist(() => ({ dismissedProfileIds: [] }), {
    name: 'welcome',
    storage: createJSONStorage(() => AsyncStorage),
  })
);

/** True for a recently approved member who has not dismissed the card on this device. */
export function useIsWelcomeVisible(profile) {
  const isDismissed = useWelcomeStore((state) =>
    state.dismissedProfileIds.includes(profile.id)
  );
  return (
    !isDismissed &&
    moment().diff(profile.approvedAt, 'days') < WELCOME_DAY_COUNT
  );
}

export function dismissWelcome(profileId) {
  useWelcomeStore.setState((state) => ({
    dismissedProfileIds: [...state.dismissedProfileIds, profileId],
  }));
}
