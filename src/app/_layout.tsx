import type { ReactNode } from 'react';
import { RootStack } from '../components/root-stack';
import { WeekSetupPrompt } from '../features/week-plan/week-setup-prompt';

/** Keeps the Projects list beneath a screen that a link opened. */
export const unstable_settings = { anchor: 'index' };

export default function RootLayout(): ReactNode {
  return (
    <>
      <RootStack />
      <WeekSetupPrompt />
    </>
  );
}
