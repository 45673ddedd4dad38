import Building2 from 'lucide-react-native/icons/building-2';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '../../../functions/domain/collections';
import { formatDollars } from '../../../functions/domain/money';
import { createThemedStyles, spacing } from '../../theme';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { IncomeComponentRow } from './IncomeComponentRow';

const SOURCE_ICONS = { employment: Building2, business: Store, other: Wallet };

/** The `components` under their sources, with the total. Stored components come without `sources`. */
export function IncomeSources({
  components,
  sources = [],
  annualIncomeCents,
  onEditInclusion,
}) {
  const styles = useStyles();
  return (
    <ListCard>
      {groupBy(components, component => component.sourceKey).flatMap(
        sourceComponents => {
          const [{ sourceKey, sourceName }] = sourceComponents;
          const source = sources.find(
            candidate => candidate.sourceKey === sourceKey,
          );
          return [
            <ListRow
              key={sourceKey}
              icon={SOURCE_ICONS[source?.type] ?? Wallet}
              title={sourceName}
              subtitle={source?.summary}
            />,
            ...sourceComponents.map(component => (
              <IncomeComponentRow
                key={component.id}
                component={component}
                onEditInclusion={
                  onEditInclusion && (() => onEditInclusion(component))
                }
              />
            )),
          ];
        },
      )}
      <View accessible style={styles.total}>
        <Text weight="semibold">Assessed income</Text>
        <Text weight="semibold" tabular>
          {formatDollars(annualIncomeCents)}
        </Text>
      </View>
    </ListCard>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    total: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      paddingHorizontal: spacing.card,
      paddingVertical: spacing.md,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
