import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { TEXT_STYLES } from '@/constants/typography';
import type { TimePickerProps } from '@/services/dependencies';
import { timeOfDaySchema } from '@/services/storage/schemas';

/** Stands in for the native picker with a field that takes HH:mm. */
export function PreviewTimePicker(props: TimePickerProps): ReactElement {
  const { value, display, accessibilityLabel, onChange } = props;
  const [draft, setDraft] = useState<string | null>(null);

  function changeText(text: string): void {
    const isComplete = timeOfDaySchema.safeParse(text).success;
    setDraft(isComplete ? null : text);
    if (isComplete) onChange(text);
  }
  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={draft ?? value}
      onChangeText={changeText}
      onBlur={() => setDraft(null)}
      style={[styles.field, styles[display]]}
    />
  );
}

const styles = StyleSheet.create({
  field: { minHeight: MIN_TOUCH_SIZE, textAlign: 'center', color: COLORS.text },
  compact: { ...TEXT_STYLES.body, width: 72, borderRadius: 10, backgroundColor: COLORS.selected },
  spinner: {
    ...TEXT_STYLES.display,
    width: '100%',
    paddingVertical: 24,
    borderRadius: 12,
    fontSize: 48,
    backgroundColor: '#FFFFFF14',
  },
});
