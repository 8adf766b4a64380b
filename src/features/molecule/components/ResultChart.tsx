import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ChartCard } from '@/src/components/ui/ChartCard';
import { ChartExport } from '@/src/components/ui/ChartExport';
import { IconButton } from '@/src/components/ui/IconButton';
import { ControlText } from '@/src/components/ui/Text';

type ExportProps = Pick<ComponentProps<typeof ChartExport>, 'caption' | 'baseName'>;

interface ResultChartProps extends ComponentProps<typeof ChartCard>, ExportProps {
  /** The value at the marker. */
  valueText?: string;
}

/** An experiment's chart, with a button that shares it. */
export function ResultChart({ valueText, caption, baseName, ...cardProps }: ResultChartProps) {
  const [isSharing, setIsSharing] = useState(false);
  const { chart, legend } = cardProps;

  return (
    <>
      <ChartCard
        {...cardProps}
        style={[styles.card, cardProps.style]}
        accessory={
          <>
            <ControlText variant="monoSmall">{valueText}</ControlText>
            <IconButton
              icon="share"
              iconSize={16}
              color="accentText"
              accessibilityLabel="Share chart"
              onPress={() => setIsSharing(true)}
              style={styles.shareButton}
            />
          </>
        }
      />
      <BottomSheet isOpen={isSharing} title="Share this chart" onClose={() => setIsSharing(false)}>
        <ChartExport chart={chart} legend={legend} caption={caption} baseName={baseName} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 140, maxHeight: 360 },
  shareButton: { marginHorizontal: -SPACING.md },
});
