import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { Card } from './card';
import { Row } from './row';
import { spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface LinkCardProps {
  title: string;
  /** What a screen reader says for `children`, one sentence each. */
  spokenDetails: string[];
  onPress: () => void;
  children?: ReactNode;
}

/** A card that opens another screen. */
export function LinkCard({ title, spokenDetails, onPress, children }: LinkCardProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable role="button" aria-label={[title, ...spokenDetails].join('. ')} onPress={onPress}>
      <Card style={styles.card}>
        <Row>
          <AppText variant="strong" style={styles.title}>
            {title}
          </AppText>
          <ChevronRight size={18} color={colors.secondaryText} />
        </Row>
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  title: { flex: 1 },
});
