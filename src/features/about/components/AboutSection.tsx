import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TileGradientName } from '@/constants/Colors';
import { RADII, SPACING } from '@/constants/Layout';
import { Card } from '@/src/components/ui/Card';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Tile } from '@/src/components/ui/Tile';

interface AboutSectionProps {
  title: string;
  icon: IconName;
  gradient: TileGradientName;
  paragraphs?: readonly string[];
  children?: ReactNode;
}

export function AboutSection({ title, icon, gradient, paragraphs, children }: AboutSectionProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Tile gradient={gradient} width={36} height={36} style={styles.tile}>
          <Icon name={icon} size={18} color="textOnFill" />
        </Tile>
        <Text role="heading" variant="subheading" font="bold" style={styles.title}>
          {title}
        </Text>
      </View>
      {paragraphs?.map(paragraph => (
        <Text key={paragraph} color="textMuted">
          {paragraph}
        </Text>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { borderRadius: RADII.button },
  title: { flex: 1 },
});
