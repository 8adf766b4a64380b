import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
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
    <Notice
      tone="warning"
      title="Simulation unavailable"
      message={`${describeUnavailableCause(cause)} You can still edit and save.`}
    >
      <View style={styles.actions}>
        <Button label="Retry" icon="refresh-cw" size="small" onPress={() => client.retry()} />
        <Button label="Hide" variant="secondary" size="small" onPress={onHide} />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.xs },
});
