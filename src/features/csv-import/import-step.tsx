import { router, Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { HeaderButton } from '../../components/header-button';
import { Screen } from '../../components/screen';

interface ImportStepProps extends ComponentProps<typeof Screen> {
  title: string;
  /** Returns to the previous step. Without it, the header offers Cancel. */
  onBack?: () => void;
}

/** One step of the import, with its main action in the footer. */
export function ImportStep({ title, onBack, ...screenProps }: ImportStepProps): ReactNode {
  function renderLeftButton(): ReactNode {
    return <HeaderButton label={onBack ? 'Back' : 'Cancel'} onPress={onBack ?? router.back} />;
  }

  return (
    <>
      <Stack.Screen options={{ title, headerLeft: renderLeftButton }} />
      <Screen {...screenProps} />
    </>
  );
}
