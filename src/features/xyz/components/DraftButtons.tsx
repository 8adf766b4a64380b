import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';

import { setDraftText, useDraftStore } from '../draftStore';
import { useTextSources } from '../hooks/useTextSources';
import { xyzStyles } from './xyzStyles';

/** The buttons that fill or clear the draft. */
export function DraftButtons() {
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
          variant="secondary"
          accessibilityLabel="Clear text"
          onPress={() => setDraftText('')}
        />
      )}
    </View>
  );
}
