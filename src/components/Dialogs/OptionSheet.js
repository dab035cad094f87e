import GlyphIcon from '../Display/GlyphIcon';
import ListRow from '../Lists/ListRow';
import BottomSheet from './BottomSheet';

/** A sheet that picks one of `options`, each `{value, label, description}`. */
function OptionSheet({
  isVisible,
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}) {
  function selectOption(value) {
    onClose();
    onSelect(value);
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      {options.map(({ value, label, description }) => (
        <ListRow
          key={String(value)}
          role="radio"
          aria-checked={value === selectedValue}
          title={label}
          subtitle={description !== label && description}
          trailing={
            value === selectedValue ? (
              <GlyphIcon name="check-circle" size={22} color="primary" />
            ) : (
              <GlyphIcon name="circle-outline" size={22} color="outline" />
            )
          }
          onPress={() => selectOption(value)}
        />
      ))}
    </BottomSheet>
  );
}

export default OptionSheet;
