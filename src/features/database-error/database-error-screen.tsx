import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { getErrorMessage, type FallbackProps } from 'react-error-boundary';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';

export function DatabaseErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen hasHeader={false}>
      <EmptyState
        icon={TriangleAlert}
        title="Your data could not be opened"
        message="Nothing has been deleted. Check that your phone has free storage, then try again."
      />
      <Button label="Try again" onPress={resetErrorBoundary} />
      <AppText variant="caption" color="secondaryText" selectable>
        Details: {getErrorMessage(error)}
      </AppText>
    </Screen>
  );
}
