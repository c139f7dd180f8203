import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface DoubleTapGuardProps {
  isEnabled: boolean;
  children: ReactNode;
}

/** Ignores touches just after it mounts, for content that replaces a button under the finger. */
export function DoubleTapGuard({ isEnabled, children }: DoubleTapGuardProps): ReactNode {
  const [isBlocking, setIsBlocking] = useState(isEnabled);
  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  return <View style={{ flex: 1, pointerEvents: isBlocking ? 'none' : 'auto' }}>{children}</View>;
}
