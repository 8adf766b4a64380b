import { StyleSheet } from 'react-native';

import { Notice } from '@/src/components/ui/Notice';
import { useEngineClient } from '@/src/context/engine';
import { describeUnavailableCause } from '@/src/engine/engineStatus';
import { undo } from '@/src/store/history';
import { useWorkspaceStore } from '@/src/store/workspace';

import { useEngineStatus } from '../hooks/useEngineStatus';

/** Reports an unavailable engine or an unstable run, with the action that resolves it. */
export function FailureNotice() {
  const client = useEngineClient();
  const engineStatus = useEngineStatus();
  const errorMessage = useWorkspaceStore(state => state.run.errorMessage);

  if (engineStatus.state === 'unavailable') {
    return (
      <Notice
        tone="warning"
        title="Simulation unavailable"
        message={`${describeUnavailableCause(engineStatus.cause)} You can still edit and save.`}
        action={{ label: 'Retry', icon: 'refresh-cw', onPress: () => client.retry() }}
        style={styles.notice}
      />
    );
  }
  if (errorMessage !== null) {
    return (
      <Notice
        tone="error"
        title={errorMessage}
        action={{
          label: 'Undo',
          accessibilityLabel: 'Undo the unstable run',
          icon: 'corner-up-left',
          onPress: undo,
        }}
        style={styles.notice}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  notice: { maxWidth: 420 },
});
