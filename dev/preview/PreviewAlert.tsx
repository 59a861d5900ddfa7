import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { COLORS } from '@/constants/colors';
import type { Confirmation } from '@/services/dependencies';

interface OpenAlert extends Partial<Confirmation> {
  resolve: (isConfirmed: boolean) => void;
}

const alertStore = createStore<{ alert: OpenAlert | null }>(() => ({ alert: null }));

/** Stands in for the system alert. Without `confirmLabel`, it has only an OK button. */
export function showPreviewAlert(content: Partial<Confirmation>): Promise<boolean> {
  return new Promise((resolve) => alertStore.setState({ alert: { ...content, resolve } }));
}

export function PreviewAlert(): ReactElement | null {
  const alert = useStore(alertStore, (state) => state.alert);
  if (alert === null) return null;

  function closeAlert(isConfirmed: boolean): void {
    alertStore.setState({ alert: null });
    alert?.resolve(isConfirmed);
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View role="alertdialog" aria-label={alert.title} style={styles.dialog}>
        <AppText variant="lead" isFixedSize>
          {alert.title}
        </AppText>
        <AppText variant="secondary" color={COLORS.articleText} isFixedSize style={styles.message}>
          {alert.message}
        </AppText>
        {alert.confirmLabel && (
          <Button
            variant="destructive"
            label={alert.confirmLabel}
            onPress={() => closeAlert(true)}
          />
        )}
        <Button
          variant="secondary"
          label={alert.confirmLabel ? 'Cancel' : 'OK'}
          onPress={() => closeAlert(false)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#000000B3' },
  dialog: { width: 300, gap: 8, padding: 20, borderRadius: 28, backgroundColor: COLORS.card },
  message: { marginBottom: 8 },
});
