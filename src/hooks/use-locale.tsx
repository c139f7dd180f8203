import { createContext, useState, type ReactNode } from 'react';
import type { Locale } from '../domain/locale';
import { useDependencies } from './use-dependencies';
import { useForegroundListener } from './use-foreground-listener';
import { useRequiredContext } from './use-required-context';

const LocaleContext = createContext<Locale | null>(null);

/** Rereads the locale on foreground, since the phone's settings can change without a restart. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { getLocale } = useDependencies();
  const [locale, setLocale] = useState(getLocale);
  useForegroundListener(() => setLocale(getLocale()));
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
