import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useChapterOverviews } from '../../api/administration';
import { translate } from '../../utils/translation';
import PillButton from '../Controls/PillButton';
import OptionSheet from '../Dialogs/OptionSheet';

const styles = StyleSheet.create({ button: { marginRight: 8 } });

/** Lets a state officer pick the chapter whose hub is shown, inactive chapters included. */
function ChapterSwitcher({ chapterId, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  const chapters = useChapterOverviews().items;
  return (
    <>
      <PillButton
        isSmall
        tone="tonal"
        icon="swap-horizontal"
        label={translate('hub.switch')}
        aria-label={translate('hub.switchChapter')}
        disabled={chapters.length === 0}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <OptionSheet
        isVisible={isOpen}
        title={translate('hub.switchChapter')}
        options={chapters.map(({ id, name, campus }) => ({
          value: id,
          label: name,
          description: campus,
        }))}
        selectedValue={chapterId}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export default ChapterSwitcher;
