import { FlashList } from '@shopify/flash-list';
import { setStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { MAX_FONT_SCALE } from '@/constants/Typography';
import { formatFormula } from '@/src/chemistry/formula';
import { formatAtomCount } from '@/src/chemistry/labels';
import { formatSetupXyz } from '@/src/chemistry/xyz';
import { Button } from '@/src/components/ui/Button';
import { ScrollingEmptyState } from '@/src/components/ui/EmptyState';
import { ControlText, Text } from '@/src/components/ui/Text';
import { useServices } from '@/src/context/services';
import { useTheme } from '@/src/context/theme';
import { useDisplayedSetup } from '@/src/store/recording';
import { showToast } from '@/src/store/toast';

import { xyzStyles } from './xyzStyles';

/** A constant, so that no user text ever becomes part of a path. */
const SHARED_FILE_NAME = 'bondfire-structure.xyz';

const COMMENT_LINE_INDEX = 1;

export function ShowTab({ onPasteRequest }: { onPasteRequest: () => void }) {
  const { colors } = useTheme();
  const { files } = useServices();
  const setup = useDisplayedSetup();
  const text = useMemo(() => formatSetupXyz(setup), [setup]);
  const { elements } = setup.structure;

  async function copyText() {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (isCopied) {
      showToast('XYZ copied', { tone: 'success' });
    } else {
      showToast('Couldn’t copy. Try Share instead.', { tone: 'error' });
    }
  }

  async function shareText() {
    try {
      await files.shareTextFile(SHARED_FILE_NAME, text);
    } catch {
      showToast('Couldn’t share the file. Try Copy instead.', { tone: 'error' });
    }
  }

  if (elements.length === 0) {
    return (
      <ScrollingEmptyState
        icon="file-text"
        title="No atoms to show"
        message="Build a structure in the Workspace, or paste one from another program."
        action={{ label: 'Paste coordinates', onPress: onPasteRequest }}
      />
    );
  }
  return (
    <>
      <View
        testID="xyz-output"
        style={[styles.output, { backgroundColor: colors.raised, borderColor: colors.border }]}
      >
        <FlashList
          data={text.trimEnd().split('\n')}
          renderItem={renderLine}
          contentContainerStyle={styles.lines}
        />
      </View>
      <ControlText variant="label" color="textMuted" numberOfLines={2} style={styles.summary}>
        {formatFormula(elements)} · {formatAtomCount(elements.length)} · coordinates in Å
      </ControlText>
      <View style={xyzStyles.buttonRow}>
        <Button
          label="Share"
          icon="share"
          variant="secondary"
          onPress={shareText}
          style={xyzStyles.button}
        />
        <Button label="Copy" icon="copy" onPress={copyText} style={xyzStyles.button} />
      </View>
    </>
  );
}

function renderLine({ item, index }: { item: string; index: number }) {
  return (
    <Text
      variant="mono"
      color={index === COMMENT_LINE_INDEX ? 'textMuted' : 'text'}
      maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      style={xyzStyles.code}
    >
      {item}
    </Text>
  );
}

const styles = StyleSheet.create({
  output: { flex: 1, borderRadius: RADII.tile, borderWidth: 1, overflow: 'hidden' },
  lines: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  summary: { textAlign: 'center' },
});
