import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUndoAction } from '../hooks/use-undo';
import { BackupFailureBanner } from './backup-failure-banner';
import { BusyOverlay } from './busy-overlay';
import { MAX_CONTENT_WIDTH, spacing, useColors } from './theme';
import { UndoSnackbar } from './undo-snackbar';

/** Keeps a focused field's error message above the keyboard. */
const KEYBOARD_CLEARANCE = 64;

interface ScreenProps {
  children?: ReactNode;
  /** Renders a virtualized list, which scrolls by itself, in place of `children`. */
  renderList?: (listProps: Pick<ScrollViewProps, 'contentContainerStyle'>) => ReactNode;
  /** The main action, pinned within reach of the thumb. */
  footer?: ReactNode;
  /** False outside the router, where no native header covers the status bar. */
  hasHeader?: boolean;
  hasBackupBanner?: boolean;
}

/** Handles scrolling, safe-area insets, the keyboard and app-wide notices for every screen. */
export function Screen(props: ScreenProps): ReactNode {
  const { children, renderList, footer, hasHeader = true, hasBackupBanner = true } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const undoAction = useUndoAction();

  const hasBottomBar = Boolean(footer) || undoAction !== null;
  const bottomPadding = insets.bottom + spacing.sm;
  const contentContainerStyle = [
    styles.column,
    { paddingBottom: spacing.sm + (hasBottomBar ? 0 : bottomPadding) },
  ];

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: hasHeader ? 0 : insets.top },
      ]}
    >
      {hasBackupBanner && <BackupFailureBanner />}
      {renderList?.({ contentContainerStyle }) ?? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentContainerStyle, styles.content]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {hasBottomBar && (
        <View style={[styles.column, styles.content, { paddingBottom: bottomPadding }]}>
          {undoAction && <UndoSnackbar action={undoAction} />}
          {!undoAction?.shouldReplaceFooter && footer}
        </View>
      )}
      <BusyOverlay />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  content: { gap: spacing.sm },
});
