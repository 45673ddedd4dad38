import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { HeroCard } from '../ui/HeroCard';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { Text } from '../ui/Text';

/** A read-only page: one headline, then `topics` of `{ icon, title, text }`. */
export function InformationPage({ title, label, headline, topics }) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <HeroCard size="medium" label={label} value={headline} />
      <ListCard>
        {topics.map(topic => (
          <View key={topic.title} style={styles.topic}>
            <IconTile icon={topic.icon} />
            <View style={styles.texts}>
              <Text role="heading" weight="semibold">
                {topic.title}
              </Text>
              <Text variant="bodySmall" color="textSecondary">
                {topic.text}
              </Text>
            </View>
          </View>
        ))}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, padding: spacing.card },
  texts: { flex: 1, gap: 2 },
});
