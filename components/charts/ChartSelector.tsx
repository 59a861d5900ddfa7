import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { COLORS } from '@/constants/colors';
import { useAppController } from '@/hooks/useAppController';
import { clampValue } from '@/scoring/statistics';
import type { IsoDate } from '@/scoring/types';
import type { Haptics } from '@/services/dependencies';

import { formatDate } from '../text/format';
import { Adjustable } from '../ui/Adjustable';
import type { ChartGeometry } from './chart-geometry';
import { useSelectedIndex, type ChartSelection } from './chart-selection';
import type { ChartSeries } from './chart-series';

const MARKER_SIZE = 14;
/** A drag selects after this horizontal distance, and yields to scrolling after the vertical one. */
const DRAG_THRESHOLD = { x: 6, y: 12 };

interface ChartSelectorProps {
  series: ChartSeries;
  geometry: ChartGeometry;
  selection: ChartSelection;
}

/** The layer above a plot that selects a day by tap, drag or VoiceOver swipe, and marks it. */
export function ChartSelector({ series, geometry, selection }: ChartSelectorProps): ReactElement {
  const { haptics } = useAppController().dependencies;
  const { name, unit, points, color, averageText, referenceLabel } = series;
  const selectedIndex = useSelectedIndex(selection, series);
  const spokenIndex = selectedIndex < 0 ? points.length - 1 : selectedIndex;
  const { date, value, valueText } = points[spokenIndex];

  const gesture = useMemo(() => {
    function selectAt({ x }: { x: number }): void {
      selectDate(selection, points[geometry.findIndex(x)].date, haptics);
    }
    const drag = Gesture.Pan()
      .withTestId(`${name}-drag`)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD.x, DRAG_THRESHOLD.x])
      .failOffsetY([-DRAG_THRESHOLD.y, DRAG_THRESHOLD.y])
      .onStart(selectAt)
      .onUpdate(selectAt);
    return Gesture.Race(drag, Gesture.Tap().runOnJS(true).onStart(selectAt));
  }, [geometry, haptics, name, points, selection]);

  function moveSelection(direction: number): void {
    const index = clampValue(spokenIndex + direction, 0, points.length - 1);
    selectDate(selection, points[index].date, haptics);
  }

  const spokenValue = value === null ? 'no value' : `${valueText} ${unit}`.trim();
  const overview = `${name} chart, ${points.length} days. Average ${averageText} ${unit}`.trim();
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill}>
        <Adjustable
          accessibilityLabel={referenceLabel ? `${overview}. ${referenceLabel}` : overview}
          value={{
            min: 0,
            max: points.length - 1,
            now: spokenIndex,
            text: `${formatDate(date, 'long')}, ${spokenValue}`,
          }}
          onAdjust={moveSelection}
          style={StyleSheet.absoluteFill}
        >
          {selectedIndex >= 0 && (
            <View
              style={[
                styles.rule,
                { left: geometry.getX(selectedIndex), height: geometry.plotBottom },
              ]}
            >
              {value !== null && (
                <View style={[styles.marker, { top: geometry.getY(value), borderColor: color }]} />
              )}
            </View>
          )}
        </Adjustable>
      </View>
    </GestureDetector>
  );
}

function selectDate(selection: ChartSelection, date: IsoDate, haptics: Haptics): void {
  if (selection.getState().date === date) return;
  selection.setState({ date });
  haptics.playSelection();
}

const styles = StyleSheet.create({
  rule: {
    position: 'absolute',
    alignItems: 'center',
    width: 1,
    marginLeft: -0.5,
    backgroundColor: COLORS.text,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    backgroundColor: COLORS.text,
  },
});
