import type { Dialog } from '../platform/dialogs';
import type { ExportFile } from '../platform/share-sheet';
import { storeExportFile } from '../services/backup/backup-files';
import { useDependencies } from './use-dependencies';
import { useLongJob } from './use-long-job';
import { useShowMessage } from './use-show-message';

const SAVE_ACTION = { label: 'Save to a folder', isDestructive: false };
const SHARE_ACTION = { label: 'Share', isDestructive: false };

/** A share sheet resolves the same way on cancel, so only the owner knows the result. */
const SHARE_RESULT_DIALOG: Dialog = {
  title: 'Did you send or save the file?',
  message: 'If so, today counts as your last export.',
  cancelLabel: 'No',
  actions: [{ label: 'Yes', isDestructive: false }],
};

/**
 * Returns a function that asks whether to share or to save, and does so with the result of
 * `createFile`. `onExported` is called once the file has left the app.
 */
export function useFileExport<Input = void>(
  createFile: (input: Input) => ExportFile | Promise<ExportFile>,
  onExported?: () => void,
): (input: Input) => Promise<void> {
  const { backupStore, dialogs, shareSheet } = useDependencies();
  const showMessage = useShowMessage();

  async function saveFile(input: Input): Promise<void> {
    if (!(await shareSheet.saveFile(await createFile(input)))) return;
    onExported?.();
    void showMessage('File saved', 'It is in the folder you picked.');
  }

  async function shareFile(input: Input): Promise<void> {
    const file = await createFile(input);
    if (await shareSheet.isAvailable()) {
      await shareSheet.shareFile(file);
      if (onExported && (await dialogs.showDialog(SHARE_RESULT_DIALOG))) onExported();
    } else {
      const path = await storeExportFile(backupStore, file);
      void showMessage('Sharing is not available', `A copy is kept on this phone:\n\n${path}`);
    }
  }

  async function exportFile(input: Input): Promise<void> {
    // Android's share sheet can lack a save target, so saving is offered beside it.
    const action = await dialogs.showDialog({
      title: 'Where should the file go?',
      message: 'Share it by mail, chat or a cloud drive, or save it to a folder.',
      cancelLabel: 'Cancel',
      actions: [SAVE_ACTION, SHARE_ACTION],
    });
    if (action === SAVE_ACTION) await saveFile(input);
    if (action === SHARE_ACTION) await shareFile(input);
  }

  return useLongJob({ busyLabel: 'Exporting…', errorTitle: 'Could not export', run: exportFile });
}
