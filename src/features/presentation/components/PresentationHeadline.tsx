import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { insertNoBreakSpaces } from '@/src/chemistry/labels';

import { PresentationText } from './PresentationText';
import { TextPanel } from './TextPanel';

/** A longer text takes the smaller size. Both sizes fill the same height. */
const MAX_SHORT_TEXT_LENGTH = 30;
const TEXT_SIZES = { short: { size: 28, numberOfLines: 2 }, long: { size: 20, numberOfLines: 3 } };

/** An equation, or the title of a step. */
export function PresentationHeadline({ text }: { text: string }) {
  const sizeProps = TEXT_SIZES[text.length > MAX_SHORT_TEXT_LENGTH ? 'long' : 'short'];

  return (
    <TextPanel style={styles.panel}>
      <PresentationText testID="presentation-headline" {...sizeProps} style={styles.text}>
        {insertNoBreakSpaces(text)}
      </PresentationText>
    </TextPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACING.xs },
  text: { textAlign: 'center' },
});
