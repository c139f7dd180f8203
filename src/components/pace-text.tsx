import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { AmountStyle } from '../formatting/format-amount';
import { formatPace } from '../formatting/format-pace';
import type { StatReport } from '../services/load-week-report';
import { AppText } from './app-text';
import { Row } from './row';
import { useColors } from './theme';

interface PaceTextProps {
  report: StatReport;
  amountStyle: AmountStyle;
}

export function PaceText({ report: { stat, pace }, amountStyle }: PaceTextProps): ReactNode {
  const colors = useColors();
  if (!pace) return null;

  const isBehind = pace.status === 'behind';
  return (
    <Row>
      {!isBehind && <Check size={16} strokeWidth={3} color={colors.ahead} />}
      <AppText variant="strong" color={isBehind ? 'behind' : 'ahead'}>
        {formatPace(pace, stat.quotaKind, amountStyle)}
      </AppText>
    </Row>
  );
}
