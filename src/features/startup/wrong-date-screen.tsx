import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import type { LocalDateTime } from '../../domain/local-date-time';
import { formatDate } from '../../formatting/format-date';
import { useLocale } from '../../hooks/use-locale';

export function WrongDateScreen({ now }: { now: LocalDateTime }): ReactNode {
  const locale = useLocale();
  return (
    <Screen hasHeader={false}>
      <EmptyState
        icon={CalendarX}
        title="Check your phone’s date"
        message={`Your phone says today is ${formatDate(now, locale)}. Correct the date in its settings, then come back. Your data has not been changed.`}
      />
    </Screen>
  );
}
