import { canContainLink } from '../../src/utils/links';

test.each(['See example.org', 'www.example.org/a', 'http://localhost:8000'])(
  '%p can contain a link',
  (text) => {
    expect(canContainLink(text)).toBe(true);
  }
);

test('sentences and times cannot contain a link', () => {
  expect(canContainLink('Doors open at 6:30. Bring a pen.')).toBe(false);
});
