import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../ui/BrandMark';
import { Text } from '../ui/Text';

export function Wordmark({ trailing }) {
  return (
    <View style={styles.row}>
      <BrandMark size={40} />
      <Text variant="titleLarge" allowFontScaling={false} style={styles.name}>
        Attesta
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 48 },
  name: { flex: 1 },
});
