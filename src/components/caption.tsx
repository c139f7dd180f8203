import type { ReactNode } from 'react';
import { AppText } from './app-text';

interface CaptionProps {
  align?: 'center';
  children: ReactNode;
}

/** Secondary text that explains or qualifies its neighbor. */
export function Caption({ align, children }: CaptionProps): ReactNode {
  return (
    <AppText variant="caption" color="secondaryText" align={align}>
      {children}
    </AppText>
  );
}
