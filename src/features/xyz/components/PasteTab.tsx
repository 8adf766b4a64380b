import { useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
import { Notice } from '@/src/components/ui/Notice';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';

import { setDraftText, useDraftStore } from '../draftStore';
import { useTextContent } from '../hooks/useTextContent';
import { useXyzImport, type ImportRequest } from '../hooks/useXyzImport';
import { DraftButtons } from './DraftButtons';
import { ErrorNotice } from './ErrorNotice';
import { ParsedPreview, PendingPreview } from './ParsedPreview';
import { RefusalNotice } from './RefusalNotice';
import { XyzEditor, type XyzEditorHandle } from './XyzEditor';
import { xyzStyles } from './xyzStyles';

export function PasteTab({ onImported }: { onImported: () => void }) {
  const text = useDraftStore(state => state.text);
  const reading = useTextContent(text);
  const result = reading.status === 'succeeded' ? reading.result : null;
  const content = result?.ok ? result : null;
  const { importXyz, refusedImport } = useXyzImport(content, onImported);
  const { isPhoneLandscape } = useScreenLayout();
  const editorRef = useRef<XyzEditorHandle>(null);

  function submitImport(request: ImportRequest) {
    // The keyboard would hide a refusal.
    Keyboard.dismiss();
    importXyz(request);
  }

  return (
    <View style={[styles.tab, isPhoneLandscape && styles.columns]}>
      <XyzEditor
        ref={editorRef}
        text={text}
        isInvalid={result?.ok === false}
        onChangeText={setDraftText}
        style={isPhoneLandscape ? styles.column : styles.stackedEditor}
      />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={isPhoneLandscape ? styles.column : styles.stackedControls}
        contentContainerStyle={styles.controls}
      >
        {result?.ok === false && (
          <ErrorNotice
            text={text}
            errors={result.errors}
            onRepair={setDraftText}
            onFocusLine={line => editorRef.current?.focusLine(line)}
          />
        )}
        {reading.status === 'running' && <PendingPreview />}
        {reading.status === 'failed' && (
          <Notice
            tone="error"
            title="Couldn’t build this molecule"
            message="SMILES and MOL files need the simulator, which did not answer. Your structure is unchanged."
            actions={[{ label: 'Retry', onPress: reading.retry }]}
          />
        )}
        {content !== null && refusedImport === null && <ParsedPreview content={content} />}
        {refusedImport !== null && <RefusalNotice refused={refusedImport} onRetry={submitImport} />}
        <DraftButtons />
        <View style={xyzStyles.buttonRow}>
          <Button
            label="Append"
            variant="secondary"
            disabled={content === null}
            onPress={() => submitImport({ mode: 'append' })}
            style={xyzStyles.button}
          />
          <Button
            label="Replace"
            disabled={content === null}
            onPress={() => submitImport({ mode: 'replace' })}
            style={xyzStyles.button}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: SPACING.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  stackedEditor: { flexGrow: 1, minHeight: 112 },
  stackedControls: { flexGrow: 0 },
  controls: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.md },
});
