import { useDependencies } from './use-dependencies';

/** Returns a function that shows a dialog with only an OK button, and resolves when it closes. */
export function useShowMessage(): (title: string, message: string) => Promise<void> {
  const { dialogs } = useDependencies();
  return async (title, message) => {
    await dialogs.showDialog({ title, message, cancelLabel: 'OK', actions: [] });
  };
}
