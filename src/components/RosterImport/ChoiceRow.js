import { useState } from 'react';
import OptionSheet from '../Dialogs/OptionSheet';
import GlyphIcon from '../Display/GlyphIcon';
import ListRow from '../Lists/ListRow';

/** A row that shows the chosen one of `options` and picks another from a sheet. */
function ChoiceRow({ title, options, value, onChange, ...props }) {
  const [isOpen, setIsOpen] = useState(false);
  const detail = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ListRow
        title={title}
        detail={detail}
        aria-label={detail ? `${title}, ${detail}` : title}
        trailing={<GlyphIcon name="chevron-down" size={20} />}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={options}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export default ChoiceRow;
