import { Alert } from 'react-native';
import { phoneDialogs } from './phone-dialogs';

const DELETE_ACTION = { label: 'Delete', isDestructive: true };

function showDialog() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const result = phoneDialogs.showDialog({
    title: 'Delete?',
    message: 'Sure?',
    cancelLabel: 'Cancel',
    actions: [DELETE_ACTION],
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { result, buttons, options };
}

it('lists cancel first and marks destructive actions', () => {
  expect(showDialog().buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Delete', style: 'destructive' },
  ]);
});

it.each([
  [0, null],
  [1, DELETE_ACTION],
])('resolves button %d with %j', async (buttonIndex, expectedAction) => {
  const { result, buttons } = showDialog();

  buttons[buttonIndex].onPress();

  await expect(result).resolves.toBe(expectedAction);
});

it("treats Android's Back button as cancel", async () => {
  const { result, options } = showDialog();

  options.onDismiss();

  expect(options.cancelable).toBe(true);
  await expect(result).resolves.toBeNull();
});
