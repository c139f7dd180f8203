import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from './use-required-context';

export interface UndoAction {
  /** What happened, in the owner's words. */
  message: string;
  /** For a button that is tapped repeatedly: covering no content, Undo cannot catch the next tap. */
  shouldReplaceFooter?: boolean;
  revertChange: () => void;
}

type SetUndoAction = Dispatch<SetStateAction<UndoAction | null>>;

/** Long enough to reach the button with a screen reader. */
const UNDO_TIMEOUT_MS = 10_000;

// Two contexts, so that offering an action rerenders only the snackbar.
const UndoActionContext = createContext<UndoAction | null>(null);
const SetUndoActionContext = createContext<SetUndoAction | null>(null);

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

export function useUndoAction(): UndoAction | null {
  return use(UndoActionContext);
}

export function useSetUndoAction(): SetUndoAction {
  return useRequiredContext(SetUndoActionContext, 'SetUndoActionContext');
}
