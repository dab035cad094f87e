import { StyleSheet } from 'react-native';
import { getDisplayName } from '../../utils/members';
import MemberAvatar from '../Display/MemberAvatar';
import RoleTag from '../Display/RoleTag';
import ListRow from './ListRow';

const styles = StyleSheet.create({ row: { minHeight: 60 } });

/** A ListRow for a member. It ends with the role tag unless `accessory` or `trailing` is given. */
function MemberRow({ profile, style, ...props }) {
  return (
    <ListRow
      leading={<MemberAvatar profile={profile} />}
      title={getDisplayName(profile)}
      accessory={
        props.trailing === undefined && <RoleTag role={profile?.role} />
      }
      style={[styles.row, style]}
      {...props}
    />
  );
}

export default MemberRow;
