import type { ReactElement } from 'react';

import { COLORS } from '@/constants/colors';

import { PageIntro } from '../ui/PageIntro';
import { Screen } from '../ui/Screen';

/** The screen for a date that has no computed reading. */
export function UnreadMorning(): ReactElement {
  return (
    <Screen>
      <PageIntro
        icon="moon"
        color={COLORS.sleep}
        title="Not read yet"
        message="Dawnline hasn’t read this night from Health. It appears here after the next refresh in the morning."
        isFullHeight
      />
    </Screen>
  );
}
