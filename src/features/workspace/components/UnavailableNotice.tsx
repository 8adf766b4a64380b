import { ScrollView, StyleSheet } from 'react-native';

import { RADII } from '@/constants/Layout';
import { Notice } from '@/src/components/ui/Notice';
import { useEngineClient } from '@/src/context/engine';
import { describeUnavailableCause } from '@/src/engine/engineStatus';
import type { UnavailableCause } from '@/src/engine/protocol';

import { useIsNarrow } from '../hooks/useIsNarrow';
import { OverlayNotice } from './OverlayNotice';

interface UnavailableNoticeProps {
  cause: UnavailableCause;
  onHide: () => void;
}

export function UnavailableNotice({ cause, onHide }: UnavailableNoticeProps) {
  const client = useEngineClient();
  const isNarrow = useIsNarrow();
  const content = {
    tone: 'warning',
    title: 'Simulation unavailable',
    message: `${describeUnavailableCause(cause)} You can still edit and save.`,
  } as const;
  const retryAction = {
    label: 'Retry',
    variant: 'primary',
    onPress: () => client.retry(),
  } as const;

  // Only this notice's text scrolls, so its buttons stay in view.
  if (isNarrow) {
    return <OverlayNotice {...content} action={retryAction} onDismiss={onHide} />;
  }

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.scrollArea}>
      <Notice {...content} actions={[retryAction, { label: 'Hide', onPress: onHide }]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollArea: { flexGrow: 0, borderRadius: RADII.tile },
});
