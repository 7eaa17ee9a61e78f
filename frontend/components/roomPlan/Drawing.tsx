import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import type { Primitive } from '@/domain/floorPlan/drawing/primitives';
import type { Size } from '@/domain/floorPlan/geometry';
import { PLAN_FONT } from '@/theme/plan';

/** Renders the plan's primitives inside a Drawing. */
export const Figures = memo(function Figures({
  primitives,
}: {
  primitives: readonly Primitive[];
}): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {primitives.map((primitive, index) => {
        if (primitive.type === 'path') {
          const { type, ...path } = primitive;
          return <Path key={index} fill="none" {...path} />;
        }
        const { x, y, size, bold, fill, text } = primitive;
        return (
          <Text
            key={index}
            {...{ x, y, fill }}
            fontFamily={PLAN_FONT}
            fontSize={size}
            fontWeight={bold ? '600' : '400'}
            textAnchor="middle"
          >
            {text}
          </Text>
        );
      })}
    </G>
  );
});

interface DrawingProps extends Size {
  primitives: readonly Primitive[];
  /** More Figures, above the primitives. */
  children?: ReactNode;
}

/** A picture only: whatever holds it takes the touches and speaks for it. */
export function Drawing({ width, height, primitives, children }: DrawingProps): ReactElement {
  return (
    <View aria-hidden style={[styles.picture, { width, height }]}>
      <Svg width={width} height={height}>
        <Figures primitives={primitives} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none', userSelect: 'none' } });
