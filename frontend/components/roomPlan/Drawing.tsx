import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import type { ScreenPoint } from '@/domain/floorPlan/camera';
import type { Primitive, TextPrimitive } from '@/domain/floorPlan/drawing/primitives';
import type { Size } from '@/domain/floorPlan/geometry';
import { PLAN_FONT } from '@/services/canvasPlatform';

const Label = memo(function Label({ x, y, rotation, size, bold, fill, text }: TextPrimitive): ReactElement {
  return (
    <Text
      {...{ x, y, fill }}
      transform={rotation ? `rotate(${rotation} ${x} ${y})` : undefined}
      fontFamily={PLAN_FONT}
      fontSize={size}
      fontWeight={bold ? '600' : '400'}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
});

/** Renders the plan's primitives inside a Drawing. A label that says and stands as before is left alone. */
export const Figures = memo(function Figures({
  primitives,
}: {
  primitives: readonly Primitive[];
}): ReactElement {
  const uses = new Map<string, number>();
  const keyFor = (name: string): string => {
    uses.set(name, (uses.get(name) ?? 0) + 1);
    return `${uses.get(name)} ${name}`;
  };
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {primitives.map((primitive) => {
        if (primitive.type === 'text')
          return <Label key={keyFor(`${primitive.x} ${primitive.y}`)} {...primitive} />;
        const { type, ...path } = primitive;
        return <Path key={keyFor(type)} fill="none" {...path} />;
      })}
    </G>
  );
});

interface DrawingProps extends Size {
  primitives: readonly Primitive[];
  /** The coordinates of the top left corner. */
  corner?: ScreenPoint;
  /** More Figures, above the primitives. */
  children?: ReactNode;
}

/** A picture only: whatever holds it takes the touches and speaks for it. */
export function Drawing({ width, height, primitives, corner, children }: DrawingProps): ReactElement {
  return (
    <View aria-hidden style={[styles.picture, { width, height }]}>
      <Svg width={width} height={height}>
        <G transform={corner && `translate(${-corner.left} ${-corner.top})`}>
          <Figures primitives={primitives} />
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none', userSelect: 'none' } });
