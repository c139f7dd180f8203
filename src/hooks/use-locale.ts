import { createContext } from 'react';
import type { Locale } from '../domain/locale';
import { useRequiredContext } from './use-required-context';

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
