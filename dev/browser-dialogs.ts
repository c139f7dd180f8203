import type { DialogAction, Dialogs } from '../src/platform/dialogs';

export const browserDialogs: Dialogs = {
  showDialog({ title, message, cancelLabel, actions }) {
    const dialog = document.createElement('dialog');
    let chosenAction: DialogAction | null = null;

    const buttons = [...actions, null].map((action) =>
      Object.assign(document.createElement('button'), {
        textContent: action?.label ?? cancelLabel,
        className: action?.isDestructive ? 'destructive' : '',
        onclick() {
          chosenAction = action;
          dialog.close();
        },
      }),
    );
    dialog.append(
      Object.assign(document.createElement('h2'), { textContent: title }),
      Object.assign(document.createElement('p'), { textContent: message }),
      ...buttons,
    );
    document.body.append(dialog);
    dialog.showModal();

    return new Promise((resolve) => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(chosenAction);
      });
    });
  },
};
