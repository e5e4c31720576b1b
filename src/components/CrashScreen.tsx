import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { DEFAULT_PREFERENCES } from '../domain/preferences';
import { ThemeProvider } from '../theme/ThemeProvider';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';

interface CrashScreenProps {
  onRestart: () => void;
}

/** Needs no provider above it, because a provider may be what threw. */
export function CrashScreen({ onRestart }: CrashScreenProps): ReactElement {
  return (
    <ThemeProvider {...DEFAULT_PREFERENCES}>
      <ScrollView
        className="bg-background"
        contentContainerClassName="grow justify-center px-gutter py-20"
      >
        <EmptyState
          illustration={<IconTile icon="error-outline" tone="danger" />}
          title="Something went wrong"
          message="Your tasks are still on this phone. Restart to get back to your list."
        >
          <Button label="Restart" icon="refresh" onPress={onRestart} className="mt-6 min-w-48" />
        </EmptyState>
      </ScrollView>
    </ThemeProvider>
  );
}
