import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { formatAtomCount, formatCharge } from '@/src/chemistry/labels';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { Button } from '@/src/components/ui/Button';
import { Card, CARD_PRESSED_SCALE } from '@/src/components/ui/Card';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { Text } from '@/src/components/ui/Text';
import { Tile, TILE_SIZE } from '@/src/components/ui/Tile';
import { StructureThumbnail } from '@/src/features/viewer/components/StructureThumbnail';

import { arrangeSpecies } from '../arrangeSpecies';
import type { Example } from '../example';
import { FactsStrip, type Fact } from './FactsStrip';

interface ExampleCardProps {
  example: Example;
  /** The number of steps of the example's guided reaction, if it has one. */
  guidedStepCount?: number;
  onSelect: (example: Example) => void;
}

export function ExampleCard({ example, guidedStepCount, onSelect }: ExampleCardProps) {
  const { id, title, description, thumbnail } = example;
  const structure = useMemo(() => parseTrustedXyz(example.xyz), [example.xyz]);
  const thumbnailStructure = useMemo(
    () => (thumbnail === 'species' ? arrangeSpecies(structure) : structure),
    [structure, thumbnail]
  );
  const facts: Fact[] = [
    { icon: 'circle', label: formatAtomCount(structure.elements.length) },
    { icon: 'thermometer', label: `${example.suggestedTemperature} K` },
    selectLastFact(example, guidedStepCount),
  ];

  return (
    <Card style={styles.card}>
      <SpringPressable
        accessibilityLabel={`Load ${title}`}
        accessibilityHint={`${description} ${facts.map(fact => fact.label).join(', ')}`}
        isRepeatable={false}
        pressedScale={CARD_PRESSED_SCALE}
        onPress={() => onSelect(example)}
        style={styles.content}
      >
        <View style={styles.summary}>
          <Tile gradient={example.gradient}>
            <StructureThumbnail
              structure={thumbnailStructure}
              charge={example.charge}
              width={TILE_SIZE}
              height={TILE_SIZE}
            />
          </Tile>
          <View style={styles.texts}>
            <Text variant="subheading" font="bold">
              {title}
            </Text>
            <Text variant="label" color="textMuted">
              {description}
            </Text>
          </View>
        </View>
        <FactsStrip facts={facts} />
      </SpringPressable>
      {guidedStepCount !== undefined && (
        <View style={styles.actions}>
          <Button
            label="Load"
            accessibilityLabel={`Open ${title} in the Workspace`}
            variant="tinted"
            shape="pill"
            onPress={() => onSelect(example)}
            style={styles.loadButton}
          />
          <Button
            label="Step by step"
            accessibilityLabel={`Step by step: ${title}`}
            shape="pill"
            trailingIcon="arrow-right"
            onPress={() => router.navigate(`/reaction/${id}`)}
            style={styles.guideButton}
          />
        </View>
      )}
    </Card>
  );
}

function selectLastFact(example: Example, guidedStepCount?: number): Fact {
  if (guidedStepCount !== undefined) {
    return { icon: 'list', label: `${guidedStepCount} steps` };
  }
  if (example.charge !== 0) {
    return { icon: 'zap', label: `Charge ${formatCharge(example.charge)}` };
  }
  return { icon: 'box', label: example.boxEnabled ? `${example.boxLength} Å box` : 'No box' };
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm, margin: SPACING.lg, marginTop: -SPACING.xs },
  loadButton: { flex: 3 },
  guideButton: { flex: 5 },
});
