import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { toLocalTime } from '@/scoring/calendar';
import type { TimeOfDay } from '@/scoring/types';
import type { TimePickerProps } from '@/services/dependencies';

/** The picker works in UTC on a fixed date, so no time zone or daylight saving moves its value. */
export function NativeTimePicker(props: TimePickerProps): ReactElement {
  const { value, maximumValue, display, accessibilityLabel, onChange } = props;
  return (
    <DateTimePicker
      mode="time"
      display={display}
      themeVariant="dark"
      timeZoneName="UTC"
      accessibilityLabel={accessibilityLabel}
      value={toPickerDate(value)}
      maximumDate={toPickerDate(maximumValue)}
      onValueChange={(_, date) => onChange(toLocalTime(date.getTime(), 0))}
    />
  );
}

function toPickerDate(time: TimeOfDay): Date {
  return new Date(`2001-01-01T${time}:00Z`);
}
