import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import type { Dialog } from '../platform/dialogs';
import { useDependencies } from './use-dependencies';

export const DISCARD_DIALOG: Dialog = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  cancelLabel: 'Keep editing',
  actions: [{ label: 'Discard', isDestructive: true }],
};

/**
 * Asks before a screen with changes closes by Cancel, Back or swipe. Returns a function that
 * disables the guard, to call after saving.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { dialogs } = useDependencies();
  const [isDisabled, setIsDisabled] = useState(false);

  async function confirmDiscard(repeatNavigation: () => void): Promise<void> {
    const action = await dialogs.showDialog(DISCARD_DIALOG);
    if (!action) return;
    setIsDisabled(true);
    repeatNavigation();
  }

  const disablePrevention = usePreventRemove(hasChanges && !isDisabled, ({ repeat }) => {
    void confirmDiscard(repeat);
  });

  return function disableGuard() {
    setIsDisabled(true);
    disablePrevention();
  };
}
