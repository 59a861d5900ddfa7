import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

/** Matches the native splash screen in app.json. */
export default function SplashScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <Image
        accessible
        aria-label="Dawnline"
        source={require('@/assets/images/splash.png')}
        style={styles.mark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  mark: { width: 200, height: 200 },
});
