import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RouteSheet } from '@/src/components/ui/RouteSheet';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { getSystem } from '@/src/store/workspace';

import { PasteTab } from './PasteTab';
import { ShowTab } from './ShowTab';

const TABS = [
  { value: 'show', label: 'Show' },
  { value: 'paste', label: 'Paste' },
] as const;

type TabName = (typeof TABS)[number]['value'];

export function XyzSheet() {
  const [tab, setTab] = useState<TabName>(() => (getSystem().atoms.length > 0 ? 'show' : 'paste'));
  const { isPhoneLandscape } = useScreenLayout();
  const tabControl = (
    <SegmentedControl
      accessibilityLabel="XYZ mode"
      options={TABS}
      value={tab}
      onChange={setTab}
      style={isPhoneLandscape && styles.headerTabs}
    />
  );

  return (
    <RouteSheet
      title="XYZ coordinates"
      onClose={router.back}
      headerAccessory={isPhoneLandscape && tabControl}
    >
      {!isPhoneLandscape && tabControl}
      {tab === 'show' ? (
        <ShowTab onPasteRequest={() => setTab('paste')} />
      ) : (
        <PasteTab onImported={router.back} />
      )}
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  headerTabs: { width: 240 },
});
