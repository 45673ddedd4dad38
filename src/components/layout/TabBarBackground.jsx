import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { heights, useTheme } from '../../theme';

const NOTCH_RADIUS = heights.fab / 2 + 7;
const SHOULDER_SIZE = 8;

// The sides and the bottom lie outside the canvas, so only the top edge shows its stroke.
function buildOutline({ width, height, notchCenterX }) {
  const commands = ['M -1 0.5'];
  if (notchCenterX !== null) {
    const left = notchCenterX - NOTCH_RADIUS;
    const right = notchCenterX + NOTCH_RADIUS;
    commands.push(
      `H ${left - SHOULDER_SIZE}`,
      `Q ${left - 1} 0.5 ${left + 1.5} ${SHOULDER_SIZE}`,
      `A ${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 0 ${right - 1.5} ${SHOULDER_SIZE}`,
      `Q ${right + 1} 0.5 ${right + SHOULDER_SIZE} 0.5`,
    );
  }
  commands.push(`H ${width + 1} V ${height + 1} H -1 Z`);
  return commands.join(' ');
}

/** The tab bar's surface, with a notch at `notchCenterX` unless that is null. */
export function TabBarBackground({ width, height, notchCenterX }) {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={buildOutline({ width, height, notchCenterX })}
        fill={colors.surface}
        stroke={colors.border}
      />
    </Svg>
  );
}
