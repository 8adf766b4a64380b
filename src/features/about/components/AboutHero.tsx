import Constants from 'expo-constants';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { BondfireMark } from '@/src/components/ui/BondfireMark';
import { Text } from '@/src/components/ui/Text';
import { Tile } from '@/src/components/ui/Tile';

export function AboutHero() {
  return (
    <Tile gradient="blue" width="100%" height="auto" style={styles.hero}>
      <BondfireMark size={72} color="textOnFill" />
      <Text variant="title" color="textOnFill">
        Bondfire
      </Text>
      <Text color="textOnFill" style={styles.tagline}>
        Build molecules, heat them and watch bonds form and break.
      </Text>
      <Text variant="monoSmall" color="textOnFill">
        Version {Constants.expoConfig?.version}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.sm, padding: SPACING.xl, borderRadius: RADII.card },
  tagline: { maxWidth: 280, textAlign: 'center' },
});
