import { router } from 'expo-router';
import { useRef } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from './use-discard-guard';
import { useClearUndoOnMount } from './use-undo';

/**
 * Returns the Save handler of a modal form: it validates, awaits `save` once however often it is
 * tapped, and calls `onSaved`. If `save` rejects, the form stays open with its input. Until then,
 * leaving a changed form asks first.
 */
export function useFormSubmit<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (output: Output) => Promise<Result>,
  onSaved: (result: Result) => void = () => router.back(),
): () => void {
  const { isDirty } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const isSavingRef = useRef(false);
  useClearUndoOnMount();

  function handleSaved(result: Result): void {
    disableDiscardGuard();
    onSaved(result);
  }

  function handleValid(output: Output): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    save(output).then(handleSaved, () => {
      // The owner cancelled, or the mutation has already shown its error.
      isSavingRef.current = false;
    });
  }

  return () => void form.handleSubmit(handleValid)();
}
