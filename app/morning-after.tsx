import { groups } from 'd3-array';
import { useCallback, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { formatDate } from '@/components/text/format';
import { MorningAfterItem } from '@/components/trends/MorningAfterItem';
import { AppText } from '@/components/ui/AppText';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen, useScreenPadding } from '@/components/ui/Screen';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';
import { useAppController } from '@/hooks/useAppController';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { MIN_WORN_HOURS_PER_DAY } from '@/scoring/constants';

const PAGE_SIZE = 120;

const EMPTY_TEXT = {
  title: 'No days yet',
  message:
    'After a day with your watch, its active energy appears here beside the next morning’s score. This needs Health access to Active Energy and Heart Rate.',
};

const FAILURE_TEXT = {
  title: 'Your days couldn’t be loaded',
  message: 'Nothing has been deleted. Go back and open Morning After again.',
};

export default function MorningAfterScreen(): ReactElement {
  const controller = useAppController();
  const padding = useScreenPadding();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const { result: rows, hasFailed } = useStoredQuery(
    useCallback(() => controller.loadMorningAfterRows(rowLimit), [controller, rowLimit]),
  );

  if (rows === null && !hasFailed) return <Screen />;
  if (!rows?.length) {
    const text = hasFailed ? FAILURE_TEXT : EMPTY_TEXT;
    return (
      <Screen>
        <PageIntro icon="flame" color={COLORS.worse} {...text} isFullHeight />
      </Screen>
    );
  }

  const months = groups(rows, ({ date }) => date.slice(0, 7)).map(([key, data]) => ({ key, data }));
  return (
    <SectionList
      testID="screen"
      indicatorStyle="white"
      contentContainerStyle={padding}
      sections={months}
      stickySectionHeadersEnabled={false}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <MorningAfterItem {...item} />}
      renderSectionHeader={({ section }) => (
        <AppText variant="section" role="heading" style={styles.month}>
          {formatDate(section.data[0].date, 'monthAndYear')}
        </AppText>
      )}
      ListHeaderComponent={
        <AppText variant="secondary">
          {`For context only: active energy is never part of your score. A day with under ${MIN_WORN_HOURS_PER_DAY} hours of wear is left blank.`}
        </AppText>
      }
      onEndReached={() => setRowLimit(rows.length + PAGE_SIZE)}
    />
  );
}

const styles = StyleSheet.create({ month: { marginTop: SPACING.screen, marginBottom: 10 } });
