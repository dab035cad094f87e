import SwitchIcon from '../Controls/SwitchIcon';
import ListRow from './ListRow';

/** A ListRow that is one switch. */
function SwitchRow({ value, onValueChange, ...props }) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      trailing={<SwitchIcon isOn={value} />}
      onPress={() => onValueChange(!value)}
      {...props}
    />
  );
}

export default SwitchRow;
