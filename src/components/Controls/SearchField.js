import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../../constants/layout';
import { FONTS } from '../../constants/typography';
import { translate } from '../../utils/translation';
import GlyphIcon from '../Display/GlyphIcon';
import IconAction from './IconAction';

const MAX_QUERY_LENGTH = 100;

const styles = StyleSheet.create({
  field: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADII.pill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
});

function SearchField({ value, onChangeText, placeholder, style, ...props }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.field, { backgroundColor: colors.surfaceVariant }, style]}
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
