import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { IsoDate } from '@/scoring/types';

import type { ChartSeries } from './chart-series';

/**
 * The day that is selected in one or more charts. It is a store rather than React state, so that a
 * drag renders only the components that show the selection.
 */
export type ChartSelection = StoreApi<{ date: IsoDate | null }>;

export function useChartSelection(): ChartSelection {
  const [selection] = useState<ChartSelection>(() =>
    createStore<{ date: IsoDate | null }>(() => ({ date: null })),
  );
  return selection;
}

/** Returns -1 if no day of `series` is selected. */
export function useSelectedIndex(selection: ChartSelection, { points }: ChartSeries): number {
  return useStore(selection, ({ date }) => points.findIndex((point) => point.date === date));
}
