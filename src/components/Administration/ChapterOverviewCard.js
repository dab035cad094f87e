import { StyleSheet, View } from 'react-native';
import { openScreen } from '../../navigation/navigationRef';
import { showActionSheet } from '../../stores/overlays';
import { translate } from '../../utils/translation';
import GlyphIcon from '../Display/GlyphIcon';
import IconTile from '../Display/IconTile';
import MemberAvatar from '../Display/MemberAvatar';
import RoleTag from '../Display/RoleTag';
import StatusTag from '../Display/StatusTag';
import SurfaceCard from '../Display/SurfaceCard';
import TextColumn from '../Display/TextColumn';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 12,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  president: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  menu: { marginLeft: 'auto' },
  name: { flexShrink: 1 },
});

function showChapterActions({ id: chapterId, name, active }) {
  showActionSheet({
    title: name,
    actions: [
      {
        icon: 'pencil-outline',
        label: translate('chapterEditor.edit.title'),
        onPress: () => openScreen('ChapterEditor', { chapterId }),
      },
      {
        icon: 'account-group-outline',
        label: translate('chapterList.openRoster'),
        onPress: () => openScreen('Console', { tab: 'roster', chapterId }),
      },
      active && {
        icon: 'file-upload-outline',
        label: translate('roster.import'),
        onPress: () => openScreen('RosterImport', { chapterId }),
      },
      {
        icon: 'gavel',
        label: translate('chapterList.namePresident'),
        onPress: () => openScreen('Console', { tab: 'roles', chapterId }),
      },
    ],
  });
}

/** A chapter with its president and size. Pressing it offers a state officer's actions. */
function ChapterOverviewCard({ chapter }) {
  const { active, president } = chapter;
  return (
    <SurfaceCard
      style={styles.card}
      onPress={() => showChapterActions(chapter)}
    >
      <View style={styles.header}>
        <IconTile icon="school-outline" tone={active ? 'tonal' : 'neutral'} />
        <TextColumn>
          <ThemedText variant="titleMedium">{chapter.name}</ThemedText>
          <ThemedText variant="bodySmall" color="onSurfaceVariant">
            {chapter.campus}
          </ThemedText>
        </TextColumn>
        {!active && (
          <StatusTag tone="neutral" label={translate('chapterList.inactive')} />
        )}
        <GlyphIcon name="dots-horizontal" style={styles.menu} />
      </View>
      <View style={styles.footer}>
        <TextColumn style={styles.president}>
          {president ? (
            <>
              <MemberAvatar profile={president} size={24} />
              <ThemedText
                variant="labelLarge"
                numberOfLines={1}
                style={styles.name}
              >
                {president.name}
              </ThemedText>
              <RoleTag role="chapter_president" />
            </>
          ) : (
            <StatusTag
              tone="warning"
              label={translate('chapterList.noPresident')}
            />
          )}
        </TextColumn>
        <ThemedText variant="bodySmall" color="onSurfaceVariant">
          {translate('roster.memberCount', { count: chapter.memberCount })}
        </ThemedText>
      </View>
    </SurfaceCard>
  );
}

export default ChapterOverviewCard;
