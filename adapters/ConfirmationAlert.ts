import { Alert } from 'react-native';

import type { Confirmation } from '@/services/dependencies';

export function showConfirmationAlert(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(confirmation.title, confirmation.message, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
      { text: confirmation.confirmLabel, style: 'destructive', onPress: () => resolve(true) },
    ]);
  });
}
