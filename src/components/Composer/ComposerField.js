import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getHitSlop } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { translate } from '../../utils/translation';
import IconAction from '../Controls/IconAction';

// `web/page.css` makes such a field grow with its text, as a native one does.
const INPUT_DATA = { autogrow: true };

// What the buttons and padding take of a phone's width, and the mean width of a character.
const CONTROLS_WIDTH = 178;
const CHARACTER_WIDTH = 8;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  wideRow: { padding: 4, gap: 0, borderRadius: 26 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: 16,
    borderRadius: 22,
  },
  wideField: { paddingLeft: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    maxHeight: 132,
    paddingHorizontal: 0,
    paddingTop: 11,
    paddingBottom: 11,
    fontFamily: FONTS.regular,
    fontSize: 16,
    lineHeight: 22,
  },
});

/** Leaves out a conversation's `title` that would wrap to a second line. */
function getPlaceholder(title, { width, fontScale }) {
  const placeholder = translate('composer.placeholder', { title });
  const fits =
    placeholder.length * CHARACTER_WIDTH * fontScale <= width - CONTROLS_WIDTH;
  return fits ? placeholder : translate('composer.label');
}

/** The text input between the photo, emoji and send buttons. Other props go to the input. */
function ComposerField({
  title,
  isWide,
  isEdit,
  canSubmit,
  onPickImage,
  onPickEmoji,
  onSubmit,
  ...inputProps
}) {
  const { colors } = useTheme();
  const dimensions = useWindowDimensions();
  const fieldFill = { backgroundColor: colors.surfaceVariant };
  return (
    <View style={[styles.row, isWide && [styles.wideRow, fieldFill]]}>
      <IconAction
        icon="image-outline"
        color="onSurfaceVariant"
        label={translate('composer.addPhoto')}
        disabled={isEdit}
        onPress={onPickImage}
      />
      <View style={[styles.field, fieldFill, isWide && styles.wideField]}>
        <TextInput
          multiline
          hitSlop={getHitSlop(44)}
          aria-label={translate('composer.label')}
          placeholder={getPlaceholder(title, dimensions)}
          placeholderTextColor={colors.onSurfaceVariant}
          selectionColor={colors.primary}
          dataSet={INPUT_DATA}
          style={[styles.input, { color: colors.onSurface }]}
          {...inputProps}
        />
        <IconAction
          icon="emoticon-happy-outline"
          color="onSurfaceVariant"
          label={translate('composer.emoji')}
          onPress={onPickEmoji}
        />
      </View>
      <IconAction
        icon={isEdit ? 'check' : 'arrow-up'}
        label={translate(isEdit ? 'composer.saveEdit' : 'composer.send')}
        fill={canSubmit ? 'primary' : 'surfaceVariant'}
        color={canSubmit ? 'onPrimary' : 'onSurfaceVariant'}
        disabled={!canSubmit}
        onPress={onSubmit}
      />
    </View>
  );
}

export default ComposerField;
