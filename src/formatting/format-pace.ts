import type { Pace } from '../domain/pace';
import type { QuotaKind } from '../domain/quota';
import { formatAmount, type AmountStyle } from './format-amount';

export function formatPace(pace: Pace, quotaKind: QuotaKind, style: AmountStyle): string {
  const difference = formatAmount(pace.differenceCents, style);
  if (quotaKind === 'maximum') {
    return pace.status === 'behind' ? `Over pace by ${difference}` : `${difference} left today`;
  }
  if (pace.status === 'on-pace') return 'On pace';
  return pace.status === 'behind' ? `${difference} more to stay on pace` : `Ahead by ${difference}`;
}
