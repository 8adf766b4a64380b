import { Text, type TextProps } from '@/src/components/ui/Text';

import { usePresentationLayout } from '../hooks/usePresentationLayout';

const LINE_HEIGHT_FACTOR = 1.2;

interface PresentationTextProps extends TextProps {
  /** In pt, at a layout scale of 1. */
  size: number;
}

/** Text for an audience. It follows the size of the screen instead of the system's text size. */
export function PresentationText({ size, style, ...props }: PresentationTextProps) {
  const fontSize = size * usePresentationLayout().scale;

  return (
    <Text
      allowFontScaling={false}
      font="bold"
      style={[{ fontSize, lineHeight: LINE_HEIGHT_FACTOR * fontSize }, style]}
      {...props}
    />
  );
}
