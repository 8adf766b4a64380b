import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ReadoutPill } from '@/src/components/ui/ReadoutPill';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { ControlText } from '@/src/components/ui/Text';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { selectReadout, useWorkspaceStore } from '@/src/store/workspace';

import { HistoryButtons } from './HistoryButtons';

export function WorkspaceHeader() {
  const { isPhoneLandscape } = useScreenLayout();

  return (
    <ScreenHeader
      center={<LiveReadout />}
      right={
        <View style={styles.actions}>
          {isPhoneLandscape && <HistoryButtons />}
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
        </View>
      }
    />
  );
}

function LiveReadout() {
  const { energyEv, timePs, temperatureK } = useWorkspaceStore(selectReadout);
  return <ReadoutPill energyEv={energyEv} timePs={timePs} temperatureK={temperatureK} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  xyzButton: { alignItems: 'center' },
});
