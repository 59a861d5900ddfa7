import type { ReactElement } from 'react';

import type { TextVariant } from '@/constants/typography';

import { AppText } from './AppText';

interface MeasurementProps {
  value: string;
  unit: string;
  variant?: TextVariant;
}

/** A bold number followed by its unit in secondary text. */
export function Measurement({ value, unit, variant = 'value' }: MeasurementProps): ReactElement {
  return (
    <AppText variant={variant}>
      {value}
      {unit !== '' && <AppText variant="secondary">{` ${unit}`}</AppText>}
    </AppText>
  );
}
