import { AccessibilityInfo, ScrollView, StyleSheet, Text } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modalize } from 'react-native-modalize';
import { PaperProvider, Snackbar } from 'react-native-paper';
import ModalizeSheet from '../../src/components/Overrides/ModalizeSheet';
import ThemedSnackbar from '../../src/components/Overrides/ThemedSnackbar';
import { watchAccessibility } from '../../src/stores/accessibility';
import { LIGHT_THEME } from '../../src/utils/themes';

function renderOverlay(overlay) {
  render(<PaperProvider theme={LIGHT_THEME}>{overlay}</PaperProvider>);
}

function renderSheet() {
  renderOverlay(
    <ModalizeSheet isVisible>
      <Text>Content</Text>
    </ModalizeSheet>
  );
}

test('a sheet scrolls whatever height Modalize measures', () => {
  renderSheet();
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 500 } } });

  expect(scrollView.props.scrollEnabled).toBe(true);
});

test('a sheet opens without animation when motion is reduced', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await act(async () => watchAccessibility());

  renderSheet();

  expect(
    screen.UNSAFE_getByType(Modalize).props.openAnimationConfig.timing.duration
  ).toBe(0);
});

test('a snackbar stays above the keyboard', async () => {
  useKeyboardState.mockImplementation((select) =>
    select({ isVisible: true, height: 300 })
  );

  renderOverlay(<ThemedSnackbar message="Saved" onClose={() => {}} />);

  await screen.findByText('Saved');
  expect(
    StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle)
      .bottom
  ).toBeGreaterThan(300);
});

describe('the snackbar’s timer', () => {
  const onClose = jest.fn();

  beforeEach(() => {
    jest.useFakeTimers();
    onClose.mockClear();
    renderOverlay(<ThemedSnackbar message="Saved" onClose={onClose} />);
  });

  afterEach(() => jest.useRealTimers());

  test('closes it once', async () => {
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('stops when it is unmounted', async () => {
    screen.unmount();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(onClose).not.toHaveBeenCalled();
  });
});
