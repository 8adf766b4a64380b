import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs } from 'react-native-svg';

import { ELEMENT_COLORS } from '@/constants/ViewerColors';
import type { ElementSymbol } from '@/src/chemistry/elements';
import { Text } from '@/src/components/ui/Text';

import { getElementShade } from '../thumbnail/elementShades';
import { BallGradient } from './BallGradient';

interface AtomBallProps {
  element: ElementSymbol;
  /** The diameter in points. */
  size: number;
  showSymbol?: boolean;
}

const FONT_SIZE_PER_DIAMETER = 0.4;
const OUTLINE_WIDTH = 0.75;

export const AtomBall = memo(function AtomBall({
  element,
  size,
  showSymbol = true,
}: AtomBallProps) {
  const gradientId = useId();
  const symbolStyle = {
    color: ELEMENT_COLORS[element].label,
    fontSize: FONT_SIZE_PER_DIAMETER * size,
  };
  return (
    <View style={[styles.ball, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <BallGradient id={gradientId} element={element} isLabelled={showSymbol} />
        </Defs>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={(size - OUTLINE_WIDTH) / 2}
          fill={`url(#${gradientId})`}
          stroke={getElementShade(element, -0.3)}
          strokeWidth={OUTLINE_WIDTH}
        />
      </Svg>
      {showSymbol && (
        <Text font="bold" allowFontScaling={false} style={symbolStyle}>
          {element}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  ball: { alignItems: 'center', justifyContent: 'center' },
});
