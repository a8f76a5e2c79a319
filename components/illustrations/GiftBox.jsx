/** The wrapped gift of the app icon. */
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { accents } from '@/constants/tokens';

const BOW_PATH = 'M50 23C44 6 26 2 23 12c-3 10 14 12 27 11zm0 0C56 6 74 2 77 12c3 10-14 12-27 11z';

export default function GiftBox({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={BOW_PATH}
          fill="none"
          stroke={accents.red}
          strokeWidth={6.5}
          strokeLinejoin="round"
        />
        <Rect x={9} y={42} width={82} height={57} rx={7} fill={accents.pine} />
        <Rect x={2} y={24} width={96} height={23} rx={7} fill={accents.mint} />
        <Rect x={42} y={24} width={16} height={75} fill={accents.red} />
      </Svg>
    </View>
  );
}
