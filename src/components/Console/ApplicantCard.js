import { StyleSheet, View } from 'react-native';
import { useApproveApplicant, useRejectApplicant } from '../../api/applicants';
import { zApplicationRejection } from '../../api/schemas.gen';
import { openScreen } from '../../navigation/navigationRef';
import {
  confirmAction,
  showErrorSnackbar,
  showSnackbar,
} from '../../stores/overlays';
import { useViewer } from '../../stores/session';
import { isStateOfficer } from '../../utils/members';
import { formatAge } from '../../utils/time';
import { translate } from '../../utils/translation';
import ButtonRow from '../Controls/ButtonRow';
import CheckboxIcon from '../Controls/CheckboxIcon';
import PillButton from '../Controls/PillButton';
import MemberAvatar from '../Display/MemberAvatar';
import StatusTag from '../Display/StatusTag';
import SurfaceCard from '../Display/SurfaceCard';
import TextColumn from '../Display/TextColumn';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  email: { flexShrink: 1, minWidth: 0 },
  button: { minHeight: 40 },
});

/** An application with Reject and Approve, or with `onToggle` a checkbox of a selection. */
function ApplicantCard({ applicant, isSelected, onToggle }) {
  const viewer = useViewer();
  const approval = useApproveApplicant();
  const rejection = useRejectApplicant();
  const { id, name, emailConfirmed } = applicant;
  const details = [
    isStateOfficer(viewer) && applicant.chapter.name,
    translate('members.classOf', { year: applicant.gradYear }),
  ];

  function approveApplicant() {
    const viewAction = {
      label: translate('applicants.view'),
      onPress: () => openScreen('Profile', { profileId: id }),
    };
    approval
      .mutateAsync(id)
      .then(
        () =>
          showSnackbar(translate('applicants.approved', { name }), viewAction),
        showErrorSnackbar
      );
  }

  function askForReason() {
    confirmAction({
      title: translate('applicants.rejectTitle', { name }),
      message: translate('applicants.rejectMessage'),
      input: {
        label: translate('applicants.reason'),
        schema: zApplicationRejection.shape.reason,
        lineCount: 3,
      },
      confirmLabel: translate('applicants.reject'),
      isDestructive: true,
      async onConfirm(reason) {
        await rejection.mutateAsync({ profileId: id, reason });
        showSnackbar(translate('applicants.rejected', { name }));
      },
    });
  }

  const selectionProps = onToggle && {
    'role': 'checkbox',
    'aria-checked': isSelected,
    'aria-label': translate('applicants.selectNamed', { name }),
    'onPress': onToggle,
  };

  return (
    <SurfaceCard style={styles.card} {...selectionProps}>
      <View style={styles.header}>
        <MemberAvatar profile={applicant} />
        <TextColumn>
          <ThemedText variant="titleMedium">{name}</ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {details.filter(Boolean).join(' · ')}
          </ThemedText>
        </TextColumn>
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {formatAge(applicant.appliedAt)}
        </ThemedText>
        {onToggle && <CheckboxIcon isChecked={isSelected} />}
      </View>
      {applicant.bio !== '' && (
        <ThemedText variant="bodyMedium">{applicant.bio}</ThemedText>
      )}
      <View style={styles.row}>
        <ThemedText
          variant="bodySmall"
          color="onSurfaceVariant"
          style={styles.email}
        >
          {applicant.email}
        </ThemedText>
        <StatusTag
          tone={emailConfirmed ? 'success' : 'warning'}
          label={translate(
            emailConfirmed
              ? 'applicants.emailConfirmed'
              : 'applicants.emailUnconfirmed'
          )}
        />
      </View>
      {!onToggle && (
        <ButtonRow maxButtonWidth={190}>
          <PillButton
            isSmall
            tone="neutral"
            label={translate('applicants.reject')}
            aria-label={translate('applicants.rejectNamed', { name })}
            onPress={askForReason}
            style={styles.button}
          />
          <PillButton
            isSmall
            icon="check"
            label={translate('applicants.approve')}
            aria-label={translate('applicants.approveNamed', { name })}
            isBusy={approval.isPending && approval.variables === id}
            onPress={approveApplicant}
            style={styles.button}
          />
        </ButtonRow>
      )}
    </SurfaceCard>
  );
}

export default ApplicantCard;
