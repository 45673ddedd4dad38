import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { fontFamilies, lightColors } from '../../theme';
import { HeroSurface } from '../ui/HeroSurface';

const WIDTH = 342;
const HEIGHT = 216;
const AMOUNT_RIGHT_X = 166;
const PAYSLIP_LINES = [
  { y: 66, labelWidth: 56, amountWidth: 26 },
  { y: 82, labelWidth: 44, amountWidth: 22 },
  { y: 98, labelWidth: 62, amountWidth: 22 },
  { y: 148, labelWidth: 50, amountWidth: 30 },
  { y: 164, labelWidth: 64, amountWidth: 26 },
  { y: 180, labelWidth: 40, amountWidth: 30 },
];

/** A payslip's net pay traced to a deposit and an income. Its cards stay light in dark mode. */
export function SignInIllustration() {
  return (
    <HeroSurface aria-hidden style={styles.surface}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M180 125h2a7 7 0 0 0 7-7V80a7 7 0 0 1 7-7h2M261 102v18"
          fill="none"
          stroke={lightColors.brandTick}
          strokeWidth={2}
        />
        <G fill={lightColors.surface}>
          <Rect x={20} y={26} width={160} height={210} rx={12} />
          <Rect x={198} y={44} width={128} height={58} rx={14} />
          <Rect x={198} y={120} width={128} height={64} rx={14} />
        </G>

        <Label x={34} y={52} weight="semibold" text="Payslip" />
        {PAYSLIP_LINES.map(({ y, labelWidth, amountWidth }) => (
          <G key={y} fill={lightColors.border}>
            <Rect x={34} y={y} width={labelWidth} height={6} rx={3} />
            <Rect
              x={AMOUNT_RIGHT_X - amountWidth}
              y={y}
              width={amountWidth}
              height={6}
              rx={3}
            />
          </G>
        ))}
        <Label x={34} y={130} color="textSecondary" text="Net pay" />
        <Rect
          x={106}
          y={115}
          width={65}
          height={22}
          rx={5}
          fill={lightColors.primarySubtle}
          stroke={lightColors.primary}
          strokeWidth={2}
        />
        <Label
          x={112}
          y={130}
          weight="semibold"
          color="primary"
          text="2,942.00"
        />

        <G fill="none" stroke={lightColors.success} strokeWidth={1.3}>
          <Circle cx={215} cy={62} r={6} />
          <Path d="m212.5 62 2 2 3-3.5" strokeLinecap="round" />
        </G>
        <Label
          x={226}
          y={66}
          weight="semibold"
          color="success"
          text="Deposit found"
        />
        <Label x={208} y={88} size={15} weight="semibold" text="$2,942.00" />

        <Label x={208} y={142} color="textSecondary" text="Assessed income" />
        <Label x={208} y={168} size={20} weight="bold" text="$100,464" />
      </Svg>
    </HeroSurface>
  );
}

function Label({
  x,
  y,
  size = 12,
  weight = 'regular',
  color = 'textPrimary',
  text,
}) {
  return (
    <Text
      x={x}
      y={y}
      fontSize={size}
      fontFamily={fontFamilies[weight]}
      fill={lightColors[color]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  surface: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
