import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { COLORS } from '@/constants/colors';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@/scoring/calendar';

import type { FakeDevice } from '../fakes/fake-device';
import { SCENARIO_GROUPS } from '../scenarios/named-scenarios';
import { PREVIEW_TIME_ZONE } from '../scenarios/wearer-scenario';
import { pickJsonFile } from './browser-files';
import type { ScenarioSource } from './usePreviewDevice';

const CLOCK_STEPS = {
  '+15 min': 15 * MS_PER_MINUTE,
  '+1 hour': MS_PER_HOUR,
  '+6 hours': 6 * MS_PER_HOUR,
  '+1 day': MS_PER_DAY,
  '+7 days': 7 * MS_PER_DAY,
};
const TIME_ZONES = [PREVIEW_TIME_ZONE, 'America/New_York', 'Asia/Bangkok'];

interface ControlPanelProps {
  source: ScenarioSource;
  clockText: string;
  onSelect: (source: ScenarioSource) => void;
  onRelaunch: () => void;
  /** Applies `change` to the running device, and then triggers a refresh. */
  onChangeDevice: (change: (device: FakeDevice) => void) => void;
}

export function ControlPanel(props: ControlPanelProps): ReactElement {
  const { source, clockText, onSelect, onRelaunch, onChangeDevice } = props;
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <AppText variant="heading">Dawnline preview</AppText>
      <Group title={`Clock · ${clockText}`}>
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => onChangeDevice(({ clock }) => (clock.nowMs += stepMs))}
          />
        ))}
        {TIME_ZONES.map((timeZone) => (
          <Chip
            key={timeZone}
            label={timeZone}
            onPress={() => onChangeDevice(({ clock }) => clock.setTimeZone(timeZone))}
          />
        ))}
      </Group>
      <Group title="Device">
        <Chip label="Refresh" onPress={() => onChangeDevice(() => undefined)} />
        <Chip label="Relaunch" onPress={onRelaunch} />
        <Chip
          label="Allow all reads"
          onPress={() =>
            onChangeDevice(({ healthSource }) => {
              healthSource.readBehavior = 'succeed';
              healthSource.deniedTypes = [];
            })
          }
        />
        <Chip
          label={source.file?.name ?? 'Load scenario file…'}
          isSelected={source.file !== undefined}
          onPress={() => pickJsonFile((file) => onSelect({ name: file.name, file }))}
        />
      </Group>
      {Object.entries(SCENARIO_GROUPS).map(([title, scenarios]) => (
        <Group key={title} title={title}>
          {Object.keys(scenarios).map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === source.name}
              onPress={() => onSelect({ name })}
            />
          ))}
        </Group>
      ))}
    </ScrollView>
  );
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="section">{title}</AppText>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.chip, isSelected && styles.selected]}>
      <AppText variant="caption" color={COLORS.text}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 1, width: 440, maxHeight: '100%' },
  content: { gap: 18, paddingVertical: 24 },
  group: { gap: 8 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 8,
    backgroundColor: COLORS.selected,
  },
  selected: { backgroundColor: COLORS.buttonFill },
});
