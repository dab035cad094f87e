import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/navigationRef';
import { isLeader } from '../../utils/members';
import { translate } from '../../utils/translation';
import { useWideLayout } from '../../utils/useWideLayout';
import CheckboxIcon from '../Controls/CheckboxIcon';
import StandingTag from '../Display/StandingTag';
import StatusTag from '../Display/StatusTag';
import MemberRow from '../Lists/MemberRow';
import RowColumns from '../Lists/RowColumns';
import { describeMembership } from '../Members/memberText';

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });

/** A member with their standing. With `onToggle` it is a checkbox of a selection. */
function RosterRow({ member, showsChapter, isSelected, onToggle }) {
  const isWide = useWideLayout();
  const details = [
    isLeader(member) && translate(`roles.${member.role}`),
    showsChapter
      ? describeMembership(member)
      : member.gradYear &&
        translate('members.classOf', { year: member.gradYear }),
  ];
  const tag =
    member.status === 'suspended' ? (
      <StatusTag
        tone="neutral"
        icon="cancel"
        label={translate('suspended.status')}
      />
    ) : (
      <StandingTag standing={member.standing} />
    );
  const selectionProps = onToggle && {
    'role': 'checkbox',
    'aria-checked': isSelected,
    'disabled': !member.canManage,
    'style': !member.canManage && styles.disabled,
    'onPress': onToggle,
  };

  return (
    <MemberRow
      profile={member}
      subtitle={details.filter(Boolean).join(' · ')}
      accessory={
        isWide ? <RowColumns text={member.email}>{tag}</RowColumns> : tag
      }
      trailing={onToggle && <CheckboxIcon isChecked={isSelected} />}
      onPress={() => openScreen('RosterMember', { profileId: member.id })}
      {...selectionProps}
    />
  );
}

export default RosterRow;
