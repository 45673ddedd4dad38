import { StyleSheet, View } from 'react-native';
import {
  describePolicy,
  describePolicyMethods,
} from '../../../functions/domain/policies';
import { spacing } from '../../theme';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { ValueChangeRow } from '../ui/ValueChangeRow';

/** Every setting of `policy`, read-only. A setting that differs in `currentPolicy` shows both values. */
export function PolicySettings({ policy, currentPolicy = policy }) {
  const currentSettings = describePolicy(currentPolicy);
  const methodCount = describePolicyMethods(policy).length;
  const rows = describePolicy(policy).map(({ label, value }, index) => (
    <ValueChangeRow
      key={label}
      label={label}
      fromText={currentSettings[index].value}
      toText={value}
    />
  ));

  return (
    <View style={styles.sections}>
      <SectionHeader title="Method" />
      <ListCard>{rows.slice(0, methodCount)}</ListCard>
      <SectionHeader title="Included by default" />
      <ListCard>{rows.slice(methodCount)}</ListCard>
    </View>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.gap } });
