import { parse } from 'papaparse';

import { addDays, listDates } from '@/scoring/calendar';
import { launchApp, refreshAt } from '@/test/builders/app';
import { buildReading, scoreLastNight, scoreToday } from '@/test/builders/mornings';
import { TODAY, toMs, YESTERDAY } from '@/test/builders/time';

import { formatCsv } from '../ExportService';

function parseRows(csv) {
  return parse(csv, { header: true }).data;
}

function exportRow(reading, activity = []) {
  return parseRows(formatCsv([reading], activity))[0];
}

describe('formatCsv', () => {
  test('writes ISO dates, and units in the headers', () => {
    expect(exportRow(scoreLastNight({ hrv: [50, 50, 51] }))).toMatchObject({
      Date: '2026-03-10',
      'Score (0-100)': '65',
      'HRV (ms)': '50.33',
      'Resting HR (bpm)': '55',
      'Sleep (min)': '480',
      'Sleep target (min)': '480',
    });
  });

  test('keeps negative points as numbers', () => {
    expect(exportRow(scoreLastNight({ rhr: 56 }))['Resting HR (points)']).toBe('-6.74');
  });

  test('leaves missing values empty', () => {
    expect(exportRow(scoreLastNight({ sleepMin: 0 }))).toMatchObject({
      'Score (0-100)': '',
      'No-score reason': 'missingSleep',
      'Sleep (min)': '',
      'HRV (points)': '',
      'Previous day active energy (kcal)': '',
    });
  });

  test('writes no measurement for a pending morning', () => {
    expect(exportRow(scoreToday({ samples: null }))).toMatchObject({
      State: 'pending',
      'HRV (ms)': '',
      'HRV readings (count)': '',
    });
  });

  test("pairs a morning with the previous day's energy", () => {
    const activity = [
      { date: YESTERDAY, activeKcal: 512, wornHours: 22, blank: false },
      { date: TODAY, activeKcal: 90, wornHours: 13, blank: false },
    ];
    expect(exportRow(buildReading(), activity)['Previous day active energy (kcal)']).toBe('512');
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1'])('escapes the text %j', (text) => {
    expect(exportRow(buildReading({ notes: [text] })).Notes).toBe(`'${text}`);
  });

  test('keeps quotes, commas and line breaks in one cell', () => {
    const note = 'HRV came from "Ring",\nInc.';
    expect(exportRow(buildReading({ notes: [note] })).Notes).toBe(note);
  });
});

describe('exportHistory', () => {
  test('shares one row for each morning, also beyond the refresh range', async () => {
    const app = await launchApp();
    const laterDate = addDays(TODAY, 30);
    await refreshAt(app, toMs('08:00', laterDate));
    await app.controller.exportHistory();

    const [{ fileName, text }] = app.device.fileSharer.sharedFiles;
    expect(fileName).toBe(`Dawnline-${laterDate}.csv`);
    expect(parseRows(text).map((row) => row.Date)).toEqual(listDates(laterDate, 120));
  });

  test('removes the temporary file', async () => {
    const { device, controller } = await launchApp();
    await controller.exportHistory();

    expect(device.fileSharer.temporaryFiles.size).toBe(0);
  });

  test('removes the temporary file also if sharing fails', async () => {
    const { device, controller } = await launchApp();
    jest
      .spyOn(device.fileSharer, 'shareCsvFile')
      .mockRejectedValue(new Error('No view controller'));

    await expect(controller.exportHistory()).rejects.toThrow('No view controller');
    expect(device.fileSharer.temporaryFiles.size).toBe(0);
  });
});

describe('countExportableMornings', () => {
  test('counts every stored morning', async () => {
    expect(await (await launchApp()).controller.countExportableMornings()).toBe(90);
  });

  test('is 0 if no morning has a value', async () => {
    expect(await (await launchApp({ samples: [] })).controller.countExportableMornings()).toBe(0);
  });
});
