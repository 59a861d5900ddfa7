import { sum } from 'd3-array';
import type { ReactElement } from 'react';

import { BASE_SCORE } from '@/scoring/constants';
import type { InputResult } from '@/scoring/types';

import { formatPoints, MINUS_SIGN } from '../text/format';
import { AppText } from '../ui/AppText';

/** Shows how the score adds up, as in "62 + 13 + 3 − 6 = 72". */
export function VisibleSum({ inputs }: { inputs: InputResult[] }): ReactElement {
  const terms = inputs.map(
    ({ wholePoints }) => `${wholePoints < 0 ? MINUS_SIGN : '+'} ${Math.abs(wholePoints)}`,
  );
  const total = BASE_SCORE + sum(inputs, ({ wholePoints }) => wholePoints);
  return (
    <AppText variant="secondary">
      {`${BASE_SCORE} ${terms.join(' ')} = `}
      {total < 0 && `${formatPoints(total)}, limited to `}
      <AppText variant="badge">{Math.max(0, total)}</AppText>
    </AppText>
  );
}
