import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { createThemedStyles, heights } from '../../theme';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function SearchField({
  value,
  onChangeText,
  placeholder,
  ...inputProps
}) {
  const styles = useStyles();
  return (
    <TextField
      role="searchbox"
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.box}
      inputStyle={styles.input}
      trailing={
        value ? (
          <IconButton
            icon={CircleX}
            label="Clear text"
            color="textSecondary"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    input: { paddingRight: 0 },
    box: { minHeight: heights.touchTarget + 2, borderColor: colors.border },
  }),
);
