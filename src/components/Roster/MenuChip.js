import { useState } from 'react';
import FilterChip from '../Controls/FilterChip';
import OptionSheet from '../Dialogs/OptionSheet';

/** A chip that picks one of `options` from a sheet. `anyLabel` names the option that clears `value`. */
function MenuChip({ label, anyLabel, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <FilterChip
        hasMenu
        label={selectedOption?.label ?? label}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={[{ value: undefined, label: anyLabel }, ...options]}
        selectedValue={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export default MenuChip;
