import { router } from 'expo-router';

import { ScrollingEmptyState } from '@/src/components/ui/EmptyState';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';

export function NotFoundScreen() {
  return (
    <>
      <ScreenHeader title="Bondfire" />
      <ScrollingEmptyState
        icon="map"
        title="This page doesn’t exist"
        message="The link may be mistyped or out of date."
        action={{
          label: 'Go to Workspace',
          trailingIcon: 'arrow-right',
          onPress: () => router.dismissTo('/'),
        }}
      />
    </>
  );
}
