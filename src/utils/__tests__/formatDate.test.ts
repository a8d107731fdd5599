import { createI18n } from '../../i18n/createI18n';
import { formatDay, formatDayAndTime } from '../formatDate';

// Times without an offset are local, so the tests hold in every time zone.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-01T00:10') });
});

test.each([
  ['2026-03-01T00:00', 'Today'],
  ['2026-02-28T23:59', 'Yesterday'],
  ['2026-02-27T23:59', 'Feb 27'],
  ['2025-03-01T00:00', 'Mar 1, 2025'],
])('formats %s as %s', (timestamp, expectedText) => {
  expect(formatDay(timestamp, createI18n(['en']))).toBe(expectedText);
});

test("formats the day and the time in the app's language", () => {
  expect(formatDayAndTime('2026-02-03T18:05', createI18n(['ja']))).toBe(
    '2月3日 · 18:05',
  );
});
