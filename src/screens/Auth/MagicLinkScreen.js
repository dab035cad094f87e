import { useMutation } from '@tanstack/react-query';
import BrandFrame from '../../components/Auth/BrandFrame';
import OpenInAppButton from '../../components/Auth/OpenInAppButton';
import PillButton from '../../components/Controls/PillButton';
import NoticeBanner from '../../components/Display/NoticeBanner';
import ThemedText from '../../components/Display/ThemedText';
import { continueWithProof, useProofCleanup } from '../../stores/magicLink';
import { describeError, translate } from '../../utils/translation';

/** Opening this screen spends nothing, because mail scanners open links too. Continue spends the link. */
function MagicLinkScreen({ navigation, route }) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (proof) => continueWithProof(proof),
  });
  useProofCleanup();

  function requestNewLink() {
    navigation.replace('EmailLink', { intent: 'sign-in' });
  }

  if (error?.code === 'invalid_link') {
    return (
      <BrandFrame>
        <ThemedText variant="headlineSmall" role="heading">
          {translate('magicLink.expiredTitle')}
        </ThemedText>
        <ThemedText color="onSurfaceVariant">{describeError(error)}</ThemedText>
        <PillButton
          icon="email-outline"
          label={translate('magicLink.newLink')}
          onPress={requestNewLink}
        />
        <PillButton
          tone="link"
          label={translate('magicLink.usePassword')}
          onPress={() => navigation.popTo('SignIn')}
        />
      </BrandFrame>
    );
  }
  return (
    <BrandFrame>
      <ThemedText variant="headlineSmall" role="heading">
        {translate('magicLink.title')}
      </ThemedText>
      <ThemedText color="onSurfaceVariant">
        {translate('magicLink.message')}
      </ThemedText>
      {error && (
        <NoticeBanner
          tone="error"
          icon="alert-circle-outline"
          message={describeError(error)}
        />
      )}
      <PillButton
        label={translate('common.continue')}
        isBusy={isPending}
        onPress={() => mutate({ token: route.params.token })}
      />
      <OpenInAppButton />
      <PillButton
        tone="link"
        label={translate('magicLink.newLink')}
        onPress={requestNewLink}
      />
    </BrandFrame>
  );
}

export default MagicLinkScreen;
