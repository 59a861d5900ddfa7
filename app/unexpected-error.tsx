import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { FailurePage } from '@/components/ui/FailurePage';

export default function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailurePage
      icon="alert-circle-outline"
      title="Something went wrong"
      message="Dawnline couldn’t show that screen. Your history is safe."
    >
      <Button label="Back to Dawnline" onPress={resetErrorBoundary} />
    </FailurePage>
  );
}
