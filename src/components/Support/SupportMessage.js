import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { formatDayAndTime } from '../../utils/time';
import { translate } from '../../utils/translation';
import IconTile from '../Display/IconTile';
import MemberAvatar from '../Display/MemberAvatar';
import RoleTag from '../Display/RoleTag';
import SurfaceCard from '../Display/SurfaceCard';
import TextColumn from '../Display/TextColumn';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
  },
});

/** A ticket's first message or a reply. `author` is null for an officer whom the viewer may not see. */
function SupportMessage({ message: { author, fromOpener, text, createdAt } }) {
  const { colors } = useTheme();
  const answerColors = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primaryContainer,
  };
  return (
    <SurfaceCard style={[styles.card, !fromOpener && answerColors]}>
      <View style={styles.header}>
        {author ? (
          <MemberAvatar profile={author} size={32} />
        ) : (
          <IconTile icon="star" tone="gold" size={32} />
        )}
        <TextColumn>
          <ThemedText variant="titleSmall">
            {author?.name ?? translate('roles.state_officer')}
          </ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {formatDayAndTime(createdAt)}
          </ThemedText>
        </TextColumn>
        {!fromOpener && <RoleTag role={author?.role} />}
      </View>
      <ThemedText selectable>{text}</ThemedText>
    </SurfaceCard>
  );
}

export default SupportMessage;
