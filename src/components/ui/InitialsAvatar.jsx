import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import { Text } from './Text';

const TEXT_VARIANTS = { small: 'bodySmall', medium: 'body', large: 'heading' };

function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  // Spreading splits by code point, which keeps a surrogate pair whole.
  return outerWords
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

/** A person's initials. The default tone varies by name, so neighbouring rows differ. */
export function InitialsAvatar({
  name,
  size = 'medium',
  tone = name.length % 2 === 0 ? 'info' : 'primary',
}) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        styles[size],
        { backgroundColor: colors[`${tone}Subtle`] },
      ]}
    >
      <Text
        variant={TEXT_VARIANTS[size]}
        weight="semibold"
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  small: { width: 36, height: 36 },
  medium: { width: 40, height: 40 },
  large: { width: 48, height: 48 },
});
