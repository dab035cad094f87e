import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SCREEN_MARGIN } from '../../constants/layout';
import { openScreen } from '../../navigation/navigationRef';
import { isLeader } from '../../utils/members';
import { translate } from '../../utils/translation';
import RoleTag from '../Display/RoleTag';
import StatusTag from '../Display/StatusTag';
import ThemedText from '../Display/ThemedText';
import MemberRow from '../Lists/MemberRow';
import { describeMembership } from './memberText';

const styles = StyleSheet.create({
  section: {
    minHeight: 26,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
  },
  letter: { width: 40, textAlign: 'center' },
  divider: { flex: 1, height: 1 },
});

/** A member of the directory, under their letter if `startsSection`. */
function DirectoryRow({ member, startsSection }) {
  const tag =
    member.friendship === 'friends' && !isLeader(member) ? (
      <StatusTag tone="neutral" icon="check" label={translate('friends.tag')} />
    ) : (
      <RoleTag role={member.role} />
    );
  return (
    <>
      {startsSection && (
        <View style={styles.section}>
          <ThemedText
            variant="labelMedium"
            color="primary"
            role="heading"
            style={styles.letter}
          >
            {member.sectionLetter}
          </ThemedText>
          <Divider style={styles.divider} />
        </View>
      )}
      <MemberRow
        profile={member}
        subtitle={describeMembership(member)}
        accessory={tag}
        onPress={() => openScreen('Profile', { profileId: member.id })}
      />
    </>
  );
}

export default memo(DirectoryRow);
