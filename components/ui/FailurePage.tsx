import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/inputs';

import { PageIntro } from './PageIntro';
import { Screen } from './Screen';

interface FailurePageProps {
  icon: IconName;
  title: string;
  message: string;
  /** The actions, at the bottom of the page. */
  children: ReactNode;
}

/** A whole screen without a navigation bar, for when the app cannot continue. */
export function FailurePage({ children, ...intro }: FailurePageProps): ReactElement {
  return (
    <Screen contentContainerStyle={{ paddingTop: useSafeAreaInsets().top }}>
      <PageIntro {...intro} color={COLORS.worse} isFullHeight />
      {children}
    </Screen>
  );
}
