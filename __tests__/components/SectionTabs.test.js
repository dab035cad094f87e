import { ScrollView } from 'react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import SectionTabs from '../../src/components/Controls/SectionTabs';
import { LIGHT_THEME } from '../../src/utils/themes';

const { scrollTo } = ScrollView.prototype;

const TABS = [
  { key: 'applicants', label: 'Applicants' },
  { key: 'roles', label: 'Roles' },
];

function setFirstTabWidth(width) {
  fireEvent(screen.getByRole('tab', { name: 'Applicants' }), 'layout', {
    nativeEvent: { layout: { width } },
  });
}

beforeEach(() => {
  render(
    <PaperProvider theme={LIGHT_THEME}>
      <SectionTabs tabs={TABS} selectedKey="roles" />
    </PaperProvider>
  );
  setFirstTabWidth(196);
  scrollTo.mockClear();
});

test('the row follows the selected tab when an earlier tab grows', () => {
  setFirstTabWidth(226);

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ x: 130 }));
});

test('the row scrolls to the selected tab when its content is resized', () => {
  fireEvent(screen.getByRole('tab', { name: 'Roles' }), 'contentSizeChange');

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ x: 100 }));
});
