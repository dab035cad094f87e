import { Switch, useTheme } from 'react-native-paper';
import ListRow from './ListRow';

function SwitchRow({ value, onValueChange, disabled, ...props }) {
  const { colors } = useTheme();
  return (
    <ListRow
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
          color={colors.primary}
        />
      }
      {...props}
    />
  );
}

export default SwitchRow;
