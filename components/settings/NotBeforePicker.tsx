import type { ReactElement } from 'react';

import { useAppController } from '@/hooks/useAppController';
import type { TimePickerProps } from '@/services/dependencies';
import { LATEST_NOT_BEFORE } from '@/services/storage/settings';

type NotBeforePickerProps = Pick<TimePickerProps, 'value' | 'display' | 'onChange'>;

export function NotBeforePicker({ onChange, ...rest }: NotBeforePickerProps): ReactElement {
  const { TimePicker } = useAppController().dependencies;
  return (
    <TimePicker
      {...rest}
      accessibilityLabel="Not before"
      maximumValue={LATEST_NOT_BEFORE}
      onChange={(time) => onChange(time > LATEST_NOT_BEFORE ? LATEST_NOT_BEFORE : time)}
    />
  );
}
