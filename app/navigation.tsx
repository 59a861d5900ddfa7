import {
  DarkTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useCallback, type ReactElement } from 'react';

import { formatDate } from '@/components/text/format';
import { AppText } from '@/components/ui/AppText';
import { BackButton } from '@/components/ui/IconButton';
import { COLORS } from '@/constants/colors';
import { useReturnToToday } from '@/hooks/useReturnToToday';
import { INPUT_LABELS } from '@/scoring/reading-text';

import BreakdownScreen from './breakdown';
import ConfidenceScreen from './confidence';
import HowItWorksScreen from './how-it-works/menu';
import SourcesScreen from './how-it-works/sources';
import TopicScreen from './how-it-works/topic';
import MorningScreen from './morning';
import MorningAfterScreen from './morning-after';
import HealthAccessScreen from './onboarding/health-access';
import MorningTimeScreen from './onboarding/morning-time';
import ReadingHistoryScreen from './onboarding/reading-history';
import SleepTargetScreen from './onboarding/sleep-target';
import WelcomeScreen from './onboarding/welcome';
import type { RouteParameters } from './routes';
import SettingsScreen from './settings';
import TodayScreen from './today';
import TrendsScreen from './trends';

const Stack = createNativeStackNavigator<RouteParameters>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: COLORS.accent,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.text,
  },
};

/** A drag across a chart or slider must not start the swipe back, so that begins at the edge only. */
const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  fullScreenGestureEnabled: false,
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitle: ({ children }) => (
    <AppText variant="lead" role="heading" isFixedSize>
      {children}
    </AppText>
  ),
};

export default function Navigation({ isOnboarding }: { isOnboarding: boolean }): ReactElement {
  const navigationRef = useNavigationContainerRef<RouteParameters>();
  useReturnToToday(
    useCallback(() => {
      if (!isOnboarding && navigationRef.isReady() && navigationRef.canGoBack()) {
        navigationRef.dispatch(StackActions.popToTop());
      }
    }, [isOnboarding, navigationRef]),
  );

  return (
    <NavigationContainer ref={navigationRef} theme={THEME}>
      <Stack.Navigator
        screenOptions={({ navigation }) => ({
          ...SCREEN_OPTIONS,
          headerLeft: () => <BackButton color={COLORS.accent} onPress={navigation.goBack} />,
        })}
      >
        {isOnboarding ? renderOnboardingScreens() : renderMainScreens()}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderOnboardingScreens(): ReactElement {
  return (
    <Stack.Group screenOptions={{ headerShown: false, title: 'Dawnline' }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="HealthAccess" component={HealthAccessScreen} />
      <Stack.Screen name="SleepTarget" component={SleepTargetScreen} />
      <Stack.Screen name="MorningTime" component={MorningTimeScreen} />
      <Stack.Screen
        name="ReadingHistory"
        component={ReadingHistoryScreen}
        options={{ gestureEnabled: false }}
      />
    </Stack.Group>
  );
}

function renderMainScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Today" component={TodayScreen} options={{ headerShown: false }} />
      <Stack.Screen
        name="Morning"
        component={MorningScreen}
        options={({ route }) => ({ title: formatDate(route.params.date, 'long') })}
      />
      <Stack.Screen
        name="Breakdown"
        component={BreakdownScreen}
        options={({ route }) => ({ title: INPUT_LABELS[route.params.input] })}
      />
      <Stack.Screen name="Confidence" component={ConfidenceScreen} />
      <Stack.Screen name="Trends" component={TrendsScreen} />
      <Stack.Screen
        name="MorningAfter"
        component={MorningAfterScreen}
        options={{ title: 'Morning After' }}
      />
      <Stack.Screen
        name="HowItWorks"
        component={HowItWorksScreen}
        options={{ title: 'How it works' }}
      />
      <Stack.Screen name="Topic" component={TopicScreen} options={{ title: 'How it works' }} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Group>
  );
}
