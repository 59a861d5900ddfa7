import type { ReactElement } from 'react';

import { SunrisePage } from '@/components/onboarding/SunrisePage';
import { Button } from '@/components/ui/Button';

import type { ScreenProps } from '../routes';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  return (
    <SunrisePage
      step="Welcome"
      title={'One honest number\neach morning'}
      message="Your HRV, resting heart rate and sleep, compared with your own normal. It all stays on your devices."
      footnote="For general wellness only, and not a medical device. Needs a watch that records HRV."
      footer={<Button label="Get started" onPress={() => navigation.navigate('HealthAccess')} />}
    />
  );
}
