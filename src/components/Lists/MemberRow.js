import { StyleSheet } from 'react-native';
import { getDisplayName } from '../../utils/members';
import MemberAvatar from '../Display/MemberAvatar';
import RoleTag from '../Display/RoleTag';
import ListRow from './ListRow';

const styles = StyleSheet.create({ row: { minHeight: 60 } });

/** A ListRow for a member. It ends with the role tag unless `trailing` is given. */
function MemberRow({ profile, style, ...props }) {
  return (
    <ListRow
      leading={<MemberAvatar profile={profile} />}
      title={getDisplayName(profile)}
      trailing={<RoleTag role={profile?.role} />}
      style={[styles.row, style]}
      {...props}
    />
  );
}

export default MemberRow;
