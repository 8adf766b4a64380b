import { useMemo } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { parseXyz } from '@/src/chemistry/xyz';
import { Button } from '@/src/components/ui/Button';

import { setDraftText, useDraftStore } from '../draftStore';
import { useTextSources } from '../hooks/useTextSources';
import { useXyzImport, type ImportRequest } from '../hooks/useXyzImport';
import { ErrorNotice } from './ErrorNotice';
import { ParsedPreview } from './ParsedPreview';
import { RefusalNotice } from './RefusalNotice';
import { XyzEditor } from './XyzEditor';
import { xyzStyles } from './xyzStyles';

export function PasteTab({ onImported }: { onImported: () => void }) {
  const text = useDraftStore(state => state.text);
  const result = useMemo(() => (text.trim() === '' ? null : parseXyz(text)), [text]);
  const { importXyz, refusedImport } = useXyzImport(result, onImported);
  const { pasteFromClipboard, openFile } = useTextSources();

  function submitImport(request: ImportRequest) {
    // The keyboard would hide a refusal.
    Keyboard.dismiss();
    importXyz(request);
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <XyzEditor text={text} isInvalid={result?.ok === false} onChangeText={setDraftText} />
      {result?.ok === false && (
        <ErrorNotice text={text} errors={result.errors} onRepair={setDraftText} />
      )}
      {result?.ok && refusedImport === null && <ParsedPreview parsed={result} />}
      {refusedImport !== null && <RefusalNotice refused={refusedImport} onRetry={submitImport} />}
      <View style={xyzStyles.buttonRow}>
        <Button
          label="Paste"
          accessibilityLabel="Paste from clipboard"
          icon="clipboard"
          variant="secondary"
          onPress={pasteFromClipboard}
          style={xyzStyles.button}
        />
        <Button
          label="Open file"
          icon="file"
          variant="secondary"
          onPress={openFile}
          style={xyzStyles.button}
        />
      </View>
      <View style={xyzStyles.buttonRow}>
        <Button
          label="Append"
          variant="secondary"
          disabled={!result?.ok}
          onPress={() => submitImport({ mode: 'append' })}
          style={xyzStyles.button}
        />
        <Button
          label="Replace"
          disabled={!result?.ok}
          onPress={() => submitImport({ mode: 'replace' })}
          style={xyzStyles.button}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
});
