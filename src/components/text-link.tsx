import type { ReactNode } from 'react';
import { AppText } from './app-text';
import { Touchable } from './touchable';

interface TextLinkProps {
  label: string;
  spokenLabel: string;
  onPress: () => void;
}

/** A minor action that aligns with the text around it. */
export function TextLink({ label, spokenLabel, onPress }: TextLinkProps): ReactNode {
  return (
    <Touchable role="button" aria-label={spokenLabel} onPress={onPress}>
      <AppText variant="label" color="accent" align="right">
        {label}
      </AppText>
    </Touchable>
  );
}
