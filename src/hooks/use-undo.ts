import { createContext, use, useEffect, type Dispatch, type SetStateAction } from 'react';
import { useRequiredContext } from './use-required-context';

export interface UndoAction {
  /** What happened, in the owner's words. */
  message: string;
  /** For a button that is tapped repeatedly: covering no content, Undo cannot catch the next tap. */
  shouldReplaceFooter?: boolean;
  revertChange: () => void;
}

type SetUndoAction = Dispatch<SetStateAction<UndoAction | null>>;

// Two contexts, so that callers of the setter do not rerender when the action changes.
export const UndoActionContext = createContext<UndoAction | null>(null);
export const SetUndoActionContext = createContext<SetUndoAction | null>(null);

export function useUndoAction(): UndoAction | null {
  return use(UndoActionContext);
}

export function useSetUndoAction(): SetUndoAction {
  return useRequiredContext(SetUndoActionContext, 'SetUndoActionContext');
}

/** For a form, whose prefilled values an Undo would make stale. */
export function useClearUndoOnMount(): void {
  const setUndoAction = useSetUndoAction();
  useEffect(() => setUndoAction(null), [setUndoAction]);
}
