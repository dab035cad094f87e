import GlyphIcon from '../Display/GlyphIcon';

/** The box of a checkbox. The pressable around it carries the role and state. */
function CheckboxIcon({ isChecked }) {
  return (
    <GlyphIcon
      name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isChecked ? 'primary' : 'onSurfaceVariant'}
    />
  );
}

export default CheckboxIcon;
