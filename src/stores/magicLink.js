/** The state of a passwordless sign-in. It is not in route params, which would put it in the URL. */
import { useEffect } from 'react';
import { logInWithMagicLink } from '../api/accounts';
import { openScreen } from '../navigation/navigationRef';
import { createAccountStore } from './accountStore';

const INITIAL_STATE = { email: '', proof: null, canReplaceApplication: false };

export const useMagicLinkStore = createAccountStore({
  ...INITIAL_STATE,
  application: null,
});

/** Keeps the sign-up `values` typed before a link was requested, for the form that follows it. */
export function storeApplication(values) {
  useMagicLinkStore.setState({ application: values });
}

export function resetMagicLink(email = '') {
  useMagicLinkStore.setState({ ...INITIAL_STATE, email });
}

/** Discards the proof when the calling screen closes, so that a later sign-up cannot use it. */
export function useProofCleanup() {
  useEffect(() => () => resetMagicLink(useMagicLinkStore.getState().email), []);
}

/** Signs in with a link or code, or opens the screen that asks for what is still missing. */
export async function continueWithProof(proof) {
  const { outcome, email, canReplaceApplication } = await logInWithMagicLink({
    proof,
  });
  if (outcome === 'signed_in') {
    resetMagicLink();
  } else {
    useMagicLinkStore.setState({ email, proof, canReplaceApplication });
    openScreen(outcome === 'sign_up_required' ? 'SignUp' : 'LinkPassword');
  }
}
