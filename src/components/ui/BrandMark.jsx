import { LinearGradient } from 'expo-linear-gradient';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

/** The app icon: the letter a, holding a tick. */
export function BrandMark({ size = 36 }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={colors.brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    >
      <Svg width={size} height={size} viewBox="-7 -7 114 114">
        <G
          fill="none"
          stroke={colors.onHero}
          strokeWidth={10}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={49} cy={50} r={27} />
          <Path d="M76 23V77" />
          <Path
            d="M38 51 46 59 60 43"
            stroke={colors.brandTick}
            strokeWidth={8}
          />
        </G>
      </Svg>
    </LinearGradient>
  );
}
