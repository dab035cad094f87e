import { chooseGridSize, formatDuration } from '../../src/utils/meetings';

test.each([
  [7, '0:07'],
  [728, '12:08'],
  [3765, '1:02:45'],
])('%i seconds are shown as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [1, 'phone', 1, 1],
  [2, 'phone', 1, 2],
  [6, 'phone', 2, 3],
  [8, 'phone', 2, 4],
  [2, 'laptop', 2, 1],
  [3, 'laptop', 2, 2],
  [8, 'laptop', 4, 2],
])('%i tiles on a %s form %i x %i', (count, device, columnCount, rowCount) => {
  const size = {
    phone: { width: 366, height: 580 },
    laptop: { width: 1330, height: 700 },
  }[device];

  expect(chooseGridSize(count, size)).toEqual({ columnCount, rowCount });
});
