import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SetUndoActionContext, UndoActionContext, type UndoAction } from '../../hooks/use-undo';

/** Long enough to reach the button with a screen reader. */
const UNDO_TIMEOUT_MS = 10_000;

/** Holds the one change that can currently be undone. */
export function UndoProvider({ children }: { children: ReactNode }): ReactNode {
  const [action, setAction] = useState<UndoAction | null>(null);

  useEffect(() => {
    if (!action) return;
    AccessibilityInfo.announceForAccessibility(`${action.message}. Undo is available.`);
    const timeout = setTimeout(() => setAction(null), UNDO_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [action]);

  return (
    <SetUndoActionContext value={setAction}>
      <UndoActionContext value={action}>{children}</UndoActionContext>
    </SetUndoActionContext>
  );
}
