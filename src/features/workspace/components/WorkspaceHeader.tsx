import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/Layout';
import { ReadoutPill } from '@/src/components/ui/ReadoutPill';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { ControlText } from '@/src/components/ui/Text';
import { useWorkspaceStore } from '@/src/store/workspace';

export function WorkspaceHeader() {
  return (
    <ScreenHeader
      center={<LiveReadout />}
      right={
        <SpringPressable
          accessibilityLabel="XYZ"
          accessibilityHint="Shows or pastes coordinates"
          onPress={() => router.navigate('/xyz')}
          style={styles.xyzButton}
        >
          <ControlText variant="mono" font="monoBold" color="accentText">
            XYZ
          </ControlText>
        </SpringPressable>
      }
    />
  );
}

function LiveReadout() {
  const { energyEv, timePs, temperatureK } = useWorkspaceStore(
    state => state.recordedReadout ?? state.run
  );
  return <ReadoutPill energyEv={energyEv} timePs={timePs} temperatureK={temperatureK} />;
}

const styles = StyleSheet.create({
  xyzButton: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
