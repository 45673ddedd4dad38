import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

export function AuthHeading({ icon, title, children }) {
  return (
    <View style={styles.heading}>
      {icon && <IconTile icon={icon} size="extraLarge" style={styles.icon} />}
      <Text role="heading" variant="titleLarge">
        {title}
      </Text>
      <Text variant="paragraph" color="textSecondary">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  icon: { marginBottom: spacing.md },
});
