export interface DialogAction {
  label: string;
  isDestructive: boolean;
}

export interface Dialog {
  title: string;
  message: string;
  cancelLabel: string;
  /** Android drops buttons after the third, and cancel is one of the three. */
  actions: [] | [DialogAction] | [DialogAction, DialogAction];
}

export interface Dialogs {
  /** Resolves with the chosen element of `dialog.actions`, or with null on cancel. */
  showDialog(dialog: Dialog): Promise<DialogAction | null>;
}
