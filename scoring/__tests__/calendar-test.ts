import { createOffsetLookup } from '@/dev/fakes/FakeClock';

import {
  addDays,
  listDates,
  MS_PER_HOUR,
  toLocalDate,
  toLocalTime,
  toMinuteOfDay,
  toTimeOfDay,
  toTimestamp,
} from '../calendar';
import { createNightWindow } from '../night-window';

describe('dates', () => {
  test.each([
    ['2026-12-31', 1, '2027-01-01'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2026-03-01', -1, '2026-02-28'],
  ])('%s plus %i days is %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  test('listDates ends with lastDate, oldest first', () => {
    expect(listDates('2026-03-01', 3)).toEqual(['2026-02-27', '2026-02-28', '2026-03-01']);
  });

  test.each([
    [330, '2026-03-11', '01:30'],
    [-600, '2026-03-10', '10:00'],
  ])('20:00 UTC at an offset of %i min is %s %s', (utcOffsetMin, date, time) => {
    const timestampMs = Date.parse('2026-03-10T20:00Z');
    expect(toLocalDate(timestampMs, utcOffsetMin)).toBe(date);
    expect(toLocalTime(timestampMs, utcOffsetMin)).toBe(time);
  });

  test('a time of day converts to minutes and back', () => {
    expect(toMinuteOfDay('06:05')).toBe(365);
    expect(toTimeOfDay(365)).toBe('06:05');
  });
});

describe('toTimestamp', () => {
  test.each([
    ['a half-hour zone', 'Asia/Kolkata', '2026-03-10', '05:00', '+05:30'],
    ['a quarter-hour zone', 'Asia/Kathmandu', '2026-03-10', '05:00', '+05:45'],
    ['the largest offset', 'Pacific/Kiritimati', '2026-03-10', '00:00', '+14:00'],
    ['a skipped time', 'Europe/Berlin', '2026-03-29', '02:30', '+01:00'],
    ['the first time after a gap', 'Europe/Berlin', '2026-03-29', '03:00', '+02:00'],
    ['a repeated time', 'Europe/Berlin', '2026-10-25', '02:30', '+02:00'],
    ['the first time after an overlap', 'Europe/Berlin', '2026-10-25', '03:00', '+01:00'],
    ['a skipped midnight', 'America/Santiago', '2026-09-06', '00:00', '-04:00'],
    ['a midnight after a repeated hour', 'America/Santiago', '2026-04-05', '00:00', '-04:00'],
    ['a repeated midnight', 'America/Havana', '2026-11-01', '00:00', '-04:00'],
    ['a half-hour gap', 'Australia/Lord_Howe', '2026-10-04', '02:15', '+10:30'],
  ])('resolves %s (%s %s %s) with the offset %s', (_, timeZone, date, time, offset) => {
    expect(toTimestamp(date, time, createOffsetLookup(timeZone))).toBe(
      Date.parse(`${date}T${time}${offset}`),
    );
  });
});

describe('createNightWindow', () => {
  const getBerlinOffsetMin = createOffsetLookup('Europe/Berlin');

  test('runs from 18:00 on the previous day to noon, in local time', () => {
    expect(createNightWindow('2026-03-10', null, getBerlinOffsetMin)).toEqual({
      start: Date.parse('2026-03-09T18:00+01:00'),
      midnight: Date.parse('2026-03-10T00:00+01:00'),
      end: Date.parse('2026-03-10T12:00+01:00'),
      utcOffsetMin: 60,
    });
  });

  test.each([
    ['2026-03-29', 17],
    ['2026-10-25', 19],
  ])('the daylight-saving night of %s has %i hours', (date, hourCount) => {
    const { start, end } = createNightWindow(date, null, getBerlinOffsetMin);
    expect((end - start) / MS_PER_HOUR).toBe(hourCount);
  });

  test("never starts before the previous night's end", () => {
    const previousEnd = Date.parse('2026-03-09T20:00Z');
    expect(createNightWindow('2026-03-10', previousEnd, getBerlinOffsetMin).start).toBe(
      previousEnd,
    );
  });

  test('is empty if the previous night ended after its noon', () => {
    const previousEnd = Date.parse('2026-03-10T15:00Z');
    expect(createNightWindow('2026-03-10', previousEnd, getBerlinOffsetMin)).toMatchObject({
      start: previousEnd,
      end: previousEnd,
    });
  });
});
