import type { Dialog, DialogAction } from '../../src/platform/dialogs';

export function createFakeDialogs() {
  const openDialogs: { dialog: Dialog; resolve: (action: DialogAction | null) => void }[] = [];
  return {
    showDialog: (dialog: Dialog) =>
      new Promise<DialogAction | null>((resolve) => openDialogs.push({ dialog, resolve })),
    getOpenDialog: () => openDialogs.at(-1)?.dialog,
    closeDialog(label: string) {
      const { dialog, resolve } = openDialogs.pop() ?? {};
      const action = dialog?.actions.find((candidate) => candidate.label === label) ?? null;
      if (!action && dialog?.cancelLabel !== label) {
        throw new Error(`No button has label=${label} in dialog=${JSON.stringify(dialog)}`);
      }
      resolve(action);
    },
  };
}
