import { unparse } from 'papaparse';

import { addDays } from '@/scoring/calendar';
import { INPUT_LABELS } from '@/scoring/reading-text';
import { roundToDecimals } from '@/scoring/statistics';
import { findInputResult } from '@/scoring/trends';
import {
  INPUT_NAMES,
  type DayActivity,
  type InputName,
  type MorningReading,
} from '@/scoring/types';

import { readTime } from './AppState';
import type { AppDependencies } from './dependencies';
import { loadActivity } from './storage/ActivityRepository';
import { loadAllReadings } from './storage/ReadingRepository';
import type { Storage } from './storage/Storage';

/** Null and undefined become an empty cell. Papa Parse escapes strings only, so -6 stays a number. */
type Cell = string | number | null | undefined;

interface Column {
  header: string;
  getCell: (reading: MorningReading, previousDay: DayActivity | undefined) => Cell;
}

/** Papa Parse's default pattern does not match text that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const UNITS: Record<InputName, string> = { hrv: 'ms', rhr: 'bpm', sleep: 'min' };

const COLUMNS: Column[] = [
  { header: 'Date', getCell: ({ date }) => date },
  { header: 'State', getCell: ({ state }) => state },
  { header: 'Score (0-100)', getCell: ({ score }) => score },
  { header: 'Confidence', getCell: ({ confidence }) => confidence },
  { header: 'No-score reason', getCell: ({ reasonCode }) => reasonCode },
  ...INPUT_NAMES.flatMap(createInputColumns),
  { header: 'Sleep target (min)', getCell: ({ sleepTargetMin }) => sleepTargetMin },
  {
    header: 'HRV readings (count)',
    getCell: ({ state, hrvReadings }) => (state === 'pending' ? null : hrvReadings),
  },
  {
    header: 'HRV coverage (min)',
    getCell: ({ state, hrvCoverageMin }) => (state === 'pending' ? null : hrvCoverageMin),
  },
  { header: 'Score with 1 h more sleep (0-100)', getCell: (row) => row.whatIfPlusHourSleep },
  { header: 'Previous day active energy (kcal)', getCell: (_, day) => roundCell(day?.activeKcal) },
  { header: 'Previous day wear (h)', getCell: (_, day) => day?.wornHours },
  { header: 'Summary', getCell: ({ summary }) => summary },
  { header: 'Notes', getCell: ({ notes }) => notes.join(' ') },
];

/** Shares the whole history as a CSV file, and deletes the file afterwards. */
export async function exportHistory(
  storage: Storage,
  { fileSharer, clock }: Pick<AppDependencies, 'fileSharer' | 'clock'>,
): Promise<void> {
  const csv = await storage.runExclusively(async (database) =>
    formatCsv(await loadAllReadings(database), await loadActivity(database)),
  );
  try {
    const uri = await fileSharer.writeTemporaryFile(`Dawnline-${readTime(clock).today}.csv`, csv);
    await fileSharer.shareCsvFile(uri);
  } finally {
    await fileSharer.deleteTemporaryFiles();
  }
}

export function formatCsv(readings: MorningReading[], activity: DayActivity[]): string {
  const activityByNextDate = new Map(activity.map((day) => [addDays(day.date, 1), day]));
  return unparse(
    {
      fields: COLUMNS.map(({ header }) => header),
      data: readings.map((reading) =>
        COLUMNS.map(({ getCell }) => getCell(reading, activityByNextDate.get(reading.date))),
      ),
    },
    { escapeFormulae: FORMULA_PATTERN },
  );
}

function createInputColumns(input: InputName): Column[] {
  const label = INPUT_LABELS[input];
  return [
    {
      header: `${label} (${UNITS[input]})`,
      getCell: (reading) => roundCell(findInputResult(reading, input)?.value),
    },
    {
      header: `${label} baseline (${UNITS[input]})`,
      getCell: (reading) => roundCell(findInputResult(reading, input)?.baseline),
    },
    {
      header: `${label} (points)`,
      getCell: (reading) =>
        reading.state === 'scored' ? roundCell(findInputResult(reading, input)?.points) : null,
    },
  ];
}

function roundCell(value: number | null | undefined): Cell {
  return typeof value === 'number' ? roundToDecimals(value, 2) : null;
}
