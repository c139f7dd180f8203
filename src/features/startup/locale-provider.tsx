import { useState, type ReactNode } from 'react';
import { useDependencies } from '../../hooks/use-dependencies';
import { useForegroundListener } from '../../hooks/use-foreground-listener';
import { LocaleContext } from '../../hooks/use-locale';

/** Rereads the locale on foreground, since the phone's settings can change without a restart. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { getLocale } = useDependencies();
  const [locale, setLocale] = useState(getLocale);
  useForegroundListener(() => setLocale(getLocale()));
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
