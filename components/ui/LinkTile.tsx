import type { ReactElement } from 'react';

import { PressableCard } from './Card';
import { IconRow, type IconRowProps } from './IconRow';

interface LinkTileProps extends Pick<IconRowProps, 'icon' | 'color' | 'accessory'> {
  title: string;
  subtitle: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function LinkTile({ onPress, isDisabled, ...row }: LinkTileProps): ReactElement {
  return (
    <PressableCard
      accessibilityLabel={`${row.title}. ${row.subtitle}`}
      onPress={onPress}
      isDisabled={isDisabled}
    >
      <IconRow {...row} hasChevron={!isDisabled} />
    </PressableCard>
  );
}
