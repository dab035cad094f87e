import { useState } from 'react';
import { setColorScheme, useAppearanceStore } from '../../stores/appearance';
import { translate } from '../../utils/translation';
import OptionSheet from '../Dialogs/OptionSheet';
import ListRow from '../Lists/ListRow';

const COLOR_SCHEMES = ['system', 'light', 'dark'];

function getSchemeLabel(colorScheme) {
  return translate(`settings.colorSchemes.${colorScheme}`);
}

function AppearanceRow() {
  const colorScheme = useAppearanceStore((state) => state.colorScheme);
  const [isOpen, setIsOpen] = useState(false);
  const title = translate('settings.appearance');
  return (
    <>
      <ListRow
        icon="theme-light-dark"
        title={title}
        detail={getSchemeLabel(colorScheme)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        title={title}
        options={COLOR_SCHEMES.map((value) => ({
          value,
          label: getSchemeLabel(value),
        }))}
        selectedValue={colorScheme}
        onSelect={setColorScheme}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export default AppearanceRow;
