import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { IconButton } from './icon-button';

interface MoveButtonsProps {
  itemName: string;
  index: number;
  itemCount: number;
  onMove: (newIndex: number) => void;
}

/** Reorders by buttons, which work with one hand and with a screen reader. */
export function MoveButtons({ itemName, index, itemCount, onMove }: MoveButtonsProps): ReactNode {
  if (itemCount < 2) return null;
  return (
    <>
      <IconButton
        icon={ArrowUp}
        label={`Move ${itemName} up`}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={`Move ${itemName} down`}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
