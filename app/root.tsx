import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { COLORS } from '@/constants/colors';
import { FONTS } from '@/constants/typography';
import { AppControllerContext, useAppState } from '@/hooks/useAppController';
import { AppController } from '@/services/AppController';
import type { AppDependencies } from '@/services/dependencies';

import LaunchFailureScreen from './launch-failure';
import Navigation from './navigation';
import SplashScreen from './splash';
import UnexpectedErrorScreen from './unexpected-error';

const FONT_ASSETS = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  ...Ionicons.font,
};

export default function Root({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [controller] = useState(() => new AppController(dependencies));

  useEffect(() => {
    void controller.start();
    return () => void controller.stop();
  }, [controller]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <AppControllerContext value={controller}>
        <ErrorBoundary FallbackComponent={UnexpectedErrorScreen} onError={() => void hideAsync()}>
          <CurrentPhase />
        </ErrorBoundary>
      </AppControllerContext>
    </GestureHandlerRootView>
  );
}

function CurrentPhase(): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const phase = useAppState((state) => state.phase);
  const launchFailure = useAppState((state) => state.launchFailure);
  const isLoading = phase === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) void hideAsync();
  }, [isLoading]);

  if (isLoading) return <SplashScreen />;
  if (launchFailure !== null) return <LaunchFailureScreen failure={launchFailure} />;
  return <Navigation isOnboarding={phase === 'onboarding'} />;
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: COLORS.background } });
