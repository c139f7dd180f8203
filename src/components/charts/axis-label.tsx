import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';

const FONT_SIZE = 11;

interface AxisLabelProps {
  x: number;
  /** The label's vertical center. */
  y: number;
  anchor: 'start' | 'middle' | 'end';
  color: string;
  isBold?: boolean;
  children: string;
}

export function AxisLabel({ x, y, anchor, color, isBold, children }: AxisLabelProps): ReactNode {
  return (
    <Text
      x={x}
      y={y + FONT_SIZE / 3}
      textAnchor={anchor}
      fill={color}
      fontSize={FONT_SIZE}
      fontWeight={isBold ? 'bold' : 'normal'}
    >
      {children}
    </Text>
  );
}
