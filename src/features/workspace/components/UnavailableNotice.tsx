import { ScrollView, StyleSheet } from 'react-native';

import { RADII } from '@/constants/Layout';
import { Notice } from '@/src/components/ui/Notice';
import { useEngineClient } from '@/src/context/engine';
import { describeUnavailableCause } from '@/src/engine/engineStatus';
import type { UnavailableCause } from '@/src/engine/protocol';

interface UnavailableNoticeProps {
  cause: UnavailableCause;
  onHide: () => void;
}

export function UnavailableNotice({ cause, onHide }: UnavailableNoticeProps) {
  const client = useEngineClient();

  return (
    <ScrollView alwaysBounceVertical={false} style={styles.scrollArea}>
      <Notice
        tone="warning"
        title="Simulation unavailable"
        message={`${describeUnavailableCause(cause)} You can still edit and save.`}
        actions={[
          { label: 'Retry', variant: 'primary', onPress: () => client.retry() },
          { label: 'Hide', onPress: onHide },
        ]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollArea: { flexGrow: 0, borderRadius: RADII.tile },
});
