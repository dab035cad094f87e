import { useState } from 'react';
import ListRow from '../Lists/ListRow';
import BottomSheet from './BottomSheet';

/** The sheet that `showActionSheet` opens. */
function ActionSheet({ title, actions, onClose }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      {actions.map(({ label, onPress, ...rowProps }) => (
        <ListRow
          key={label}
          title={label}
          onPress={() => {
            setIsVisible(false);
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </BottomSheet>
  );
}

export default ActionSheet;
