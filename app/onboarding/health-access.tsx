import type { ReactElement } from 'react';

import { OnboardingCard, OnboardingPage } from '@/components/onboarding/OnboardingPage';
import { Button } from '@/components/ui/Button';
import { IconRow, type IconRowProps } from '@/components/ui/IconRow';
import { Note } from '@/components/ui/Note';
import { COLORS } from '@/constants/colors';
import { INPUT_APPEARANCES } from '@/constants/inputs';
import { useAppController } from '@/hooks/useAppController';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { SAMPLE_TYPES, type SampleType } from '@/scoring/types';

import type { ScreenProps } from '../routes';

const PURPOSES: Record<SampleType, IconRowProps> = {
  hrv: {
    ...INPUT_APPEARANCES.hrv,
    title: 'Heart rate variability',
    subtitle: 'Compared with your own normal',
  },
  rhr: {
    ...INPUT_APPEARANCES.rhr,
    title: 'Resting heart rate',
    subtitle: 'A raised one lowers your score',
  },
  sleep: { ...INPUT_APPEARANCES.sleep, title: 'Sleep', subtitle: 'Compared with your target' },
  activeEnergy: {
    icon: 'flame',
    color: COLORS.worse,
    title: 'Active energy',
    subtitle: 'Shown for context, never scored',
  },
  heartRate: {
    icon: 'watch',
    color: COLORS.better,
    title: 'Heart rate',
    subtitle: 'Tells when your watch was on',
  },
};

export default function HealthAccessScreen(props: ScreenProps<'HealthAccess'>): ReactElement {
  const { navigation } = props;
  const { healthSource } = useAppController().dependencies;
  const openNextStep = (): void => navigation.navigate('SleepTarget');
  const request = useAsyncAction(async () => {
    await healthSource.requestPermissions(SAMPLE_TYPES);
    openNextStep();
  });
  return (
    <OnboardingPage
      step="HealthAccess"
      onBack={navigation.goBack}
      title="Connect Apple Health"
      message="Dawnline only reads, and sends nothing anywhere. Here is what it asks for, and why."
      footer={
        <>
          {request.hasFailed && (
            <>
              <Note isError text="Health didn’t answer. Try again, or connect it later." />
              <Button variant="secondary" label="Connect later" onPress={openNextStep} />
            </>
          )}
          <Button label="Continue" onPress={request.run} isBusy={request.isRunning} />
        </>
      }
    >
      <OnboardingCard>
        {SAMPLE_TYPES.map((type) => (
          <IconRow key={type} {...PURPOSES[type]} />
        ))}
      </OnboardingCard>
    </OnboardingPage>
  );
}
