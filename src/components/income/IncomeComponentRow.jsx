import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDollars } from '../../../functions/domain/money';
import { useIsCompactLayout } from '../../hooks/use-is-compact-layout';
import { createThemedStyles, heights, radii, spacing } from '../../theme';
import { FadeInView } from '../ui/FadeInView';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { SeriesSwatch } from './SeriesSwatch';

// Aligns text under the label, past the swatch.
const LABEL_INDENT = 18;

/** One component with its percentage and included amount. Its label expands the calculation steps. */
export function IncomeComponentRow({ component, onEditInclusion }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isStacked = useIsCompactLayout();
  const { label, includePct, isOverridden } = component;
  const percentText = (
    <Text
      weight="semibold"
      color={isOverridden ? 'primary' : 'textPrimary'}
      tabular
    >
      {includePct}%
    </Text>
  );

  return (
    <View style={styles.container}>
      <View style={!isStacked && styles.row}>
        <PressableScale
          aria-expanded={isExpanded}
          accessibilityHint="Shows how this is worked out"
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.texts, !isStacked && styles.inlineTexts]}
        >
          <View style={styles.title}>
            <SeriesSwatch category={component.category} />
            <Text weight="semibold">{label}</Text>
            {isOverridden && (
              <Text variant="caption" weight="semibold" color="primary">
                Changed
              </Text>
            )}
          </View>
          <View style={styles.summary}>
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.summaryText}
            >
              {component.summary}
            </Text>
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={12}
              color="textSecondary"
            />
          </View>
        </PressableScale>
        <View style={[styles.row, isStacked && styles.stackedFigures]}>
          {onEditInclusion ? (
            <PressableScale
              aria-label={`${label} included at ${includePct}%`}
              accessibilityHint="Changes the percentage"
              onPress={onEditInclusion}
              style={[styles.percentButton, isOverridden && styles.changed]}
            >
              {percentText}
              <Icon
                icon={ChevronDown}
                size={14}
                color={isOverridden ? 'primary' : 'textSecondary'}
              />
            </PressableScale>
          ) : (
            percentText
          )}
          <Text
            weight="semibold"
            color={includePct === 0 ? 'textSecondary' : 'textPrimary'}
            align="right"
            tabular
            style={styles.amount}
          >
            {formatDollars(component.includedCents)}
          </Text>
        </View>
      </View>
      {isExpanded && (
        <FadeInView style={styles.steps}>
          {component.calculationSteps.map(step => (
            <Text key={step} variant="bodySmall">
              {step}
            </Text>
          ))}
        </FadeInView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    container: {
      gap: spacing.sm,
      paddingHorizontal: spacing.card,
      paddingVertical: 9,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    texts: { justifyContent: 'center', gap: 2, minHeight: heights.touchTarget },
    inlineTexts: { flex: 1 },
    title: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    summary: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingLeft: LABEL_INDENT,
    },
    summaryText: { flexShrink: 1 },
    stackedFigures: {
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      marginTop: spacing.xs,
      paddingLeft: LABEL_INDENT,
    },
    percentButton: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: 2,
      minWidth: 76,
      minHeight: heights.touchTarget,
      paddingHorizontal: 7,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: radii.control,
    },
    changed: {
      borderColor: colors.primary,
      backgroundColor: colors.primarySubtle,
    },
    amount: { minWidth: 73 },
    steps: {
      gap: spacing.xs,
      marginBottom: spacing.xs,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
