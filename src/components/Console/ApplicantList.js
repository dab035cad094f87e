import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useApplicants, useApproveApplicants } from '../../api/applicants';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { useBackPress } from '../../navigation/useBackPress';
import { showErrorSnackbar, showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import SetupChecklist from '../Administration/SetupChecklist';
import PillButton from '../Controls/PillButton';
import SectionHeader from '../Display/SectionHeader';
import EmptyState from '../Screens/EmptyState';
import PagedList from '../Screens/PagedList';
import ScreenFooter from '../Screens/ScreenFooter';
import ApplicantCard from './ApplicantCard';

const MAX_SELECTION_SIZE = 100;

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: 4, marginTop: 4 },
  checklist: { marginHorizontal: SCREEN_MARGIN, marginTop: SCREEN_MARGIN },
  button: { flex: 1 },
});

/** The Applicants tab of the Leader console, oldest application first. */
function ApplicantList() {
  const query = useApplicants();
  const approval = useApproveApplicants();
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const listedIds = query.items.map((applicant) => applicant.id);
  const approvableIds = listedIds
    .filter((id) => selectedIds?.includes(id))
    .slice(0, MAX_SELECTION_SIZE);
  useBackPress(() => setSelectedIds(null), selectedIds !== null);

  function toggleApplicant(id) {
    setSelectedIds(
      selectedIds.includes(id)
        ? selectedIds.filter((other) => other !== id)
        : [...selectedIds, id]
    );
  }

  function approveSelection() {
    approval.mutate(approvableIds, {
      onSuccess({ approvedIds }) {
        setSelectedIds(null);
        showSnackbar(
          translate('applicants.approvedCount', { count: approvedIds.length })
        );
      },
      onError: showErrorSnackbar,
    });
  }

  return (
    <>
      <PagedList
        isCards
        query={query}
        header={
          <>
            <SetupChecklist style={styles.checklist} />
            <SectionHeader
              title={translate('applicants.heading')}
              style={styles.header}
            >
              {listedIds.length > 1 && (
                <PillButton
                  isSmall
                  tone="link"
                  label={translate(
                    selectedIds ? 'applicants.selectAll' : 'applicants.select'
                  )}
                  onPress={() => setSelectedIds(selectedIds ? listedIds : [])}
                />
              )}
            </SectionHeader>
          </>
        }
        renderItem={(applicant) => (
          <ApplicantCard
            applicant={applicant}
            isSelected={selectedIds?.includes(applicant.id)}
            onToggle={selectedIds && (() => toggleApplicant(applicant.id))}
          />
        )}
        emptyState={
          <EmptyState
            title={translate('applicants.emptyTitle')}
            message={translate('applicants.emptyMessage')}
            action={{
              icon: 'qrcode',
              tone: 'tonal',
              label: translate('console.showQrCode'),
              onPress: () => openScreen('ChapterQrCode'),
            }}
          />
        }
      />
      {selectedIds && (
        <ScreenFooter hasBorder>
          <PillButton
            tone="tonal"
            label={translate('common.cancel')}
            onPress={() => setSelectedIds(null)}
            style={styles.button}
          />
          <PillButton
            icon="check"
            label={translate('applicants.approveSelected', {
              count: approvableIds.length,
            })}
            disabled={approvableIds.length === 0}
            isBusy={approval.isPending}
            onPress={approveSelection}
            style={styles.button}
          />
        </ScreenFooter>
      )}
    </>
  );
}

export default ApplicantList;
