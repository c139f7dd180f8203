import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QuotaResult } from '../domain/quota';
import { AppText } from './app-text';
import { useColors } from './theme';

const MARKS = {
  hit: { icon: Check, color: 'ahead', label: 'Hit' },
  missed: { icon: X, color: 'behind', label: 'Missed' },
} as const;

export function QuotaMark({ quotaResult }: { quotaResult: QuotaResult | null }): ReactNode {
  const colors = useColors();
  if (quotaResult === null) return null;

  const { icon: Icon, color, label } = MARKS[quotaResult];
  return (
    <View style={styles.mark}>
      <Icon size={14} strokeWidth={3} color={colors[color]} />
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
