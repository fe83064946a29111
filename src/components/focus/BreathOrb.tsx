import { memo, type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { type ColorName, colors } from '../../theme/colors';

/** A lit circle with two halos. It fills its parent. */
export const BreathOrb = memo(function BreathOrb({ color }: { color: ColorName }): ReactElement {
  const gradientId = useId();
  const tint = colors[color];
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={tint} stopOpacity={0.08} />
          <Stop offset={0.6} stopColor={tint} stopOpacity={0.22} />
          <Stop offset={1} stopColor={tint} stopOpacity={0.5} />
        </RadialGradient>
      </Defs>
      <Circle r={100} fill={tint} fillOpacity={0.06} />
      <Circle r={91} fill={tint} fillOpacity={0.08} />
      <Circle r={82} fill={`url(#${gradientId})`} stroke={tint} strokeWidth={1.4} />
    </Svg>
  );
});
