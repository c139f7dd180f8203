import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './app-text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  // iOS has no live regions, so the message is announced explicitly.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="label" color="danger">
      {message}
    </AppText>
  );
}
