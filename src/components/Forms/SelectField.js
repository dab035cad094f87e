import { useState } from 'react';
import { useController } from 'react-hook-form';
import OptionSheet from '../Dialogs/OptionSheet';
import PickerField from './PickerField';

/** A form field that picks one of `options`, each `{value, label, description}`, from a sheet. */
function SelectField({ form, name, label, options, hint }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueText={
          options.find((option) => option.value === field.value)?.label
        }
        error={fieldState.error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={label}
        options={options}
        selectedValue={field.value}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export default SelectField;
