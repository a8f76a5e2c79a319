/** A string of lights across the full width, with one bulb per color in `colors`. */
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/context/PaletteContext';

const SPAN_WIDTH = 52;
const HEIGHT = 50;
const BULB_PATH = 'M0 18c5 0 8 3.5 7.5 9C7 33 3 39 0 42c-3-3-7-9-7.5-15C-8 21.5-5 18 0 18z';

export default function StringLights({ colors }) {
  const wireColor = usePalette().text;
  const width = colors.length * SPAN_WIDTH;
  const wirePath = `M0 1${` q${SPAN_WIDTH / 2} 24 ${SPAN_WIDTH} 0`.repeat(colors.length)}`;
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: width / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${HEIGHT}`}>
        <Path
          d={wirePath}
          fill="none"
          stroke={wireColor}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {colors.map((color, index) => (
          <G
            key={index}
            transform={`translate(${(index + 0.5) * SPAN_WIDTH} 0) rotate(${index % 2 ? 8 : -8} 0 13)`}
          >
            <Circle cy={30} r={16} fill={color} opacity={0.25} />
            <Rect x={-3.5} y={12.5} width={7} height={7} rx={1.5} fill={wireColor} />
            <Path d={BULB_PATH} fill={color} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
