import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { HeaderButton } from './header-button';
import { Screen } from './screen';

interface FormScreenProps {
  title: string;
  onSave: () => void;
  children: ReactNode;
}

/** A modal form. Save is in the header, where no keyboard covers it. */
export function FormScreen({ title, onSave, children }: FormScreenProps): ReactNode {
  return (
    // The keyboard leaves no room for the backup failure banner.
    <Screen hasBackupBanner={false}>
      <Stack.Screen
        options={{
          title,
          headerLeft: () => <HeaderButton label="Cancel" onPress={router.back} />,
          headerRight: () => <HeaderButton label="Save" isPrimary onPress={onSave} />,
        }}
      />
      {children}
    </Screen>
  );
}
