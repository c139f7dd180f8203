import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetUndoAction, type UndoAction } from '../hooks/use-undo';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { radius, spacing, useColors } from './theme';
import { Touchable } from './touchable';

export function UndoSnackbar({ action }: { action: UndoAction }): ReactNode {
  const colors = useColors();
  const setUndoAction = useSetUndoAction();

  const revertedActionRef = useRef<UndoAction>(null);

  function handleUndo(): void {
    // A second tap can arrive before the snackbar is removed.
    if (revertedActionRef.current === action) return;
    revertedActionRef.current = action;
    setUndoAction(null);
    action.revertChange();
  }

  return (
    <View style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}>
      <AppText variant="label" color="inverseText" style={styles.message}>
        {action.message}
      </AppText>
      <Touchable role="button" onPress={handleUndo} style={styles.undoButton}>
        <AppText variant="strong" color="inverseAccent">
          Undo
        </AppText>
      </Touchable>
      <IconButton
        icon={X}
        label="Dismiss"
        color="inverseText"
        onPress={() => setUndoAction(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  message: { flex: 1, paddingStart: spacing.lg, paddingVertical: spacing.xs },
  undoButton: { paddingHorizontal: spacing.md },
});
