import { useWindowDimensions } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors } from '../../../theme/tokens';

const stars = [
  [28, 40],
  [70, 14],
  [112, 30],
  [214, 18],
  [252, 52],
  [296, 24],
  [14, 104],
  [306, 96],
];

/** A house at night with its porch light on. */
export function PorchScene() {
  const { height } = useWindowDimensions();
  return (
    <Svg
      aria-hidden
      width="100%"
      height={Math.min(230, height / 4)}
      viewBox="0 0 320 230"
    >
      <Defs>
        <RadialGradient id="glow">
          <Stop offset={0} stopColor={colors.lamp} stopOpacity={0.7} />
          <Stop offset={0.35} stopColor={colors.lamp} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.lamp} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {stars.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={1.2} fill={colors.muted} />
      ))}
      <Path
        d="M4 214v-62l34-28 34 28v62zM248 214v-74l34-26 34 26v74z"
        fill={colors.card}
      />
      <Path d="M30 162h14v16H30zM276 150h14v16h-14z" fill={colors.lampEdge} />
      <Path
        d="M76 214V104l84-64 84 64v110zM204 74V48h18v40z"
        fill={colors.fill}
      />
      <Path
        d="M64 112l96-73 96 73"
        fill="none"
        stroke={colors.track}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M138 206v-50a22 22 0 0 1 44 0v50z" fill={colors.ownBubble} />
      <Rect x={124} y={206} width={72} height={8} rx={3} fill={colors.track} />
      <Circle cx={160} cy={110} r={110} fill="url(#glow)" />
      <Path
        d="M160 84v8M150 99l10-7 10 7z"
        fill={colors.onLamp}
        stroke={colors.onLamp}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d="M151 101h18l-3 19h-12zM94 146h24v28H94zM202 146h24v28h-24z"
        fill={colors.lamp}
      />
      <Path
        d="M106 146v28M94 160h24M214 146v28M202 160h24"
        stroke={colors.fill}
        strokeWidth={2}
      />
      <Circle cx={174} cy={176} r={2.2} fill={colors.lamp} />
    </Svg>
  );
}
