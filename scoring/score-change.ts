import { countHrvReadings } from './night-merge';
import type { InputResult, NightSummary, ScoreChange, UnhashedMorning } from './types';

interface CurrentResult {
  score: number;
  inputs: InputResult[];
  night: NightSummary;
  sleepTargetMin: number;
}

/**
 * Explains the latest change of a morning's score, by the input whose points changed most. An equal
 * score keeps the previous explanation.
 */
export function findScoreChange(
  previous: UnhashedMorning | null,
  current: CurrentResult,
): ScoreChange | null {
  if (previous === null || previous.reading.score === null) return null;
  const { score: previousScore, inputs: previousInputs, scoreChange } = previous.reading;
  if (previousScore === current.score) return scoreChange;

  const differences = current.inputs.map(({ points }, index) =>
    Math.abs(points - previousInputs[index].points),
  );
  const index = differences.indexOf(Math.max(...differences));
  const { input } = current.inputs[index];
  return { previousScore, input, cause: findCause(previous, current, index) };
}

function findCause(
  previous: UnhashedMorning,
  current: CurrentResult,
  inputIndex: number,
): ScoreChange['cause'] {
  const { input, value } = current.inputs[inputIndex];
  const previousValue = previous.reading.inputs[inputIndex].value;
  if (input === 'sleep' && previous.reading.sleepTargetMin !== current.sleepTargetMin) {
    return 'sleepTarget';
  }
  if (value === previousValue) return 'baseline';
  if (value === null) return 'dataRevised';

  const hasMoreData =
    previousValue === null ||
    (input === 'hrv' && countHrvReadings(current.night) > previous.reading.hrvReadings) ||
    (input === 'sleep' && value > previousValue);
  return hasMoreData ? 'dataAdded' : 'dataRevised';
}
