import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import fc from 'fast-check';
import LinkedText from '../../src/components/Media/LinkedText';
import { ServicesContext } from '../../src/context/servicesContext';

function renderText(text) {
  const browser = {
    canEmbedPages: async () => false,
    openExternally: jest.fn().mockResolvedValue(),
  };
  render(
    <ServicesContext value={{ browser }}>
      <LinkedText testID="text" text={text} />
    </ServicesContext>
  );
  return browser;
}

function joinText(node) {
  return typeof node === 'string' ? node : node.children.map(joinText).join('');
}

test.each([
  [
    'Read https://votes.example/guide?a=1&b=2.',
    'https://votes.example/guide?a=1&b=2',
  ],
  ['(see www.example.org)', 'http://www.example.org'],
])('opens the address in %j', async (text, expectedUrl) => {
  const browser = renderText(text);

  fireEvent.press(screen.getByRole('link'));

  await waitFor(() =>
    expect(browser.openExternally).toHaveBeenCalledWith(expectedUrl)
  );
});

test.each([
  'ftp://example.org/a',
  'rostrum://app/settings',
  'javascript:alert(1)',
])('does not link %s', (text) => {
  renderText(text);

  expect(screen.queryByRole('link')).toBeNull();
});

test('shows any text exactly as it was written', () => {
  const part = fc.constantFrom(
    'https://votes.example/a%20b',
    'example.org',
    '<a href="x">',
    '</a>',
    '<',
    '>',
    '&amp;',
    '&nbsp;',
    '<!--',
    ' ',
    '\n',
    '🗳',
    '$&'
  );
  fc.assert(
    fc.property(fc.array(part, { maxLength: 8 }), (parts) => {
      renderText(parts.join(''));

      expect(joinText(screen.getByTestId('text'))).toBe(parts.join(''));
    }),
    { seed: 1, numRuns: 300 }
  );
});
