import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { translate } from '../../utils/translation';
import GlyphIcon from '../Display/GlyphIcon';
import IconAction from './IconAction';

const MAX_QUERY_LENGTH = 100;

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADII.pill,
  },
  outlined: { borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    // The pill is 44 dp high; the input overlaps it to reach the minimum touch size.
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -2,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});

/** `isOutlined` is for the theme's background color, on which the usual fill is too faint. */
function SearchField({
  value,
  onChangeText,
  placeholder,
  isOutlined,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.field,
        isOutlined && styles.outlined,
        {
          backgroundColor: isOutlined ? colors.surface : colors.surfaceVariant,
          borderColor: colors.outlineVariant,
        },
        style,
      ]}
    >
      <GlyphIcon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        placeholder={placeholder}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        maxLength={MAX_QUERY_LENGTH}
        // The limit of Paper's inputs.
        maxFontSizeMultiplier={1.5}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface }]}
        {...props}
      />
      {value !== '' && (
        <IconAction
          icon="close-circle"
          label={translate('common.clearSearch')}
          color="onSurfaceVariant"
          size={36}
          iconSize={18}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

export default SearchField;
