import { useCallback, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS } from '@/constants/colors';
import { useAppController } from '@/hooks/useAppController';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { useStoredQuery } from '@/hooks/useStoredQuery';
import { formatCount } from '@/scoring/quantity-text';

import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { IconRow } from '../ui/IconRow';
import { LinkTile } from '../ui/LinkTile';
import { Note } from '../ui/Note';
import { NoticeCard } from '../ui/NoticeCard';

const DELETE_TITLE = 'Delete all data';

export function ExportSetting(): ReactElement {
  const controller = useAppController();
  const { result: morningCount } = useStoredQuery(
    useCallback(() => controller.countExportableMornings(), [controller]),
  );
  const exportHistory = useAsyncAction(async () => {
    await controller.exportHistory();
    controller.dependencies.haptics.playSuccess();
  });

  const isEmpty = morningCount === 0;
  const contents = morningCount ? `CSV, ${formatCount(morningCount, 'morning')}` : 'CSV';
  return (
    <>
      <LinkTile
        icon="share-outline"
        color={isEmpty ? COLORS.secondaryText : COLORS.accent}
        title="Export history"
        subtitle={isEmpty ? 'Nothing to export yet' : contents}
        accessory={exportHistory.isRunning && <ActivityIndicator aria-hidden />}
        isDisabled={isEmpty || exportHistory.isRunning}
        onPress={exportHistory.run}
      />
      {exportHistory.hasFailed && (
        <NoticeCard
          icon="warning-outline"
          title="The export didn’t finish"
          message="Your history is safe. Check that your iPhone has free storage, then try again."
        />
      )}
    </>
  );
}

export function DeleteAllSetting(): ReactElement {
  const deleteAll = useDeleteAllData();
  return (
    <>
      <PressableCard
        accessibilityLabel={DELETE_TITLE}
        onPress={deleteAll.run}
        isDisabled={deleteAll.isRunning}
        style={styles.destructive}
      >
        <IconRow
          icon="trash"
          color={COLORS.destructive}
          title={
            <AppText variant="label" color={COLORS.destructive}>
              {DELETE_TITLE}
            </AppText>
          }
        />
      </PressableCard>
      {deleteAll.hasFailed && <Note isError text="Nothing was deleted. Please try again." />}
    </>
  );
}

const styles = StyleSheet.create({ destructive: { backgroundColor: COLORS.destructiveCard } });
