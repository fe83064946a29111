import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

type Props = { viewBoxWidth: number; viewBoxHeight: number; children: ReactNode };

/** A decorative SVG that fills the available width and keeps its aspect ratio. */
export function Artwork({ viewBoxWidth, viewBoxHeight, children }: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: viewBoxWidth / viewBoxHeight }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}>
        {children}
      </Svg>
    </View>
  );
}
