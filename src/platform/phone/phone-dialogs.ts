import { Alert, type AlertButton } from 'react-native';
import type { Dialogs } from '../dialogs';

export const phoneDialogs: Dialogs = {
  showDialog({ title, message, cancelLabel, actions }) {
    return new Promise((resolve) => {
      const actionButtons = actions.map<AlertButton>((action) => ({
        text: action.label,
        style: action.isDestructive ? 'destructive' : 'default',
        onPress: () => resolve(action),
      }));
      Alert.alert(
        title,
        message,
        [{ text: cancelLabel, style: 'cancel', onPress: () => resolve(null) }, ...actionButtons],
        // Without `cancelable`, Android ignores the Back button.
        { cancelable: true, onDismiss: () => resolve(null) },
      );
    });
  },
};
