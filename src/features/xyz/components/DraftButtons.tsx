import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/Layout';
import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { useTheme } from '@/src/context/theme';

import { setDraftText, useDraftStore } from '../draftStore';
import { useTextSources } from '../hooks/useTextSources';
import { xyzStyles } from './xyzStyles';

/** The buttons that fill or clear the draft. */
export function DraftButtons() {
  const { colors } = useTheme();
  const hasText = useDraftStore(state => state.text !== '');
  const { pasteFromClipboard, openFile } = useTextSources();

  return (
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
      {hasText && (
        <IconButton
          icon="delete"
          iconSize={18}
          accessibilityLabel="Clear text"
          onPress={() => setDraftText('')}
          style={[styles.clearButton, { backgroundColor: colors.raised }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clearButton: { width: 48, height: 'auto', borderRadius: RADII.button },
});
