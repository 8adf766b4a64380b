import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { TILE_GRADIENTS, type TileGradientName } from '@/constants/Colors';
import { RADII } from '@/constants/Layout';

export const TILE_SIZE = 64;

interface TileProps {
  gradient: TileGradientName;
  width?: DimensionValue;
  height?: DimensionValue;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Tile({
  gradient,
  width = TILE_SIZE,
  height = TILE_SIZE,
  children,
  style,
}: TileProps) {
  return (
    <LinearGradient
      colors={TILE_GRADIENTS[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.tile, { width, height }, style]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
