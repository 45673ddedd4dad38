import { StyleSheet, View } from 'react-native';
import { groupBy, sortBy, sumBy } from '../../../functions/domain/collections';
import { formatDollars } from '../../../functions/domain/money';
import { formatList, lowerFirst } from '../../../functions/domain/text';
import { createThemedStyles, spacing, useTheme } from '../../theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CardHeading } from './CardHeading';
import { getSeriesColor } from './series-colors';
import { SeriesSwatch } from './SeriesSwatch';

const PLOT_HEIGHT = 124;
const AXIS_WIDTH = 44;
const VALUE_LABEL_HEIGHT = 20;
const TICK_MULTIPLES = [1, 2, 5, 10];
const MAX_TICK_INTERVALS = 3;

function sumSegments(bar, sign) {
  return sumBy(
    bar.segments.filter(({ cents }) => Math.sign(cents) === sign),
    ({ cents }) => cents,
  );
}

/** Round amounts between `minCents` and `maxCents`, always including zero. */
function listTicks(minCents, maxCents) {
  const roughStep = (maxCents - minCents) / MAX_TICK_INTERVALS;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step =
    magnitude *
    TICK_MULTIPLES.find(multiple => multiple * magnitude >= roughStep);
  const firstIndex = Math.ceil(minCents / step);
  const tickCount = Math.floor(maxCents / step) - firstIndex + 1;
  return Array.from(
    { length: tickCount },
    (_, index) => (firstIndex + index) * step,
  );
}

/** "$500" or "$50k". */
function formatTick(cents) {
  return cents !== 0 && cents % 100_000 === 0
    ? `${formatDollars(cents / 1000)}k`
    : formatDollars(cents);
}

function describeBars(title, bars) {
  const sentences = bars.map(({ label, totalCents, segments }) => {
    const parts = segments.map(
      segment => `${lowerFirst(segment.label)} ${formatDollars(segment.cents)}`,
    );
    return `${label}: ${formatDollars(totalCents)}, made of ${formatList(parts)}.`;
  });
  return `${title}. ${sentences.join(' ')}`;
}

/**
 * A card of `bars`, each `{ label, totalCents, segments: [{ category, label, cents }] }`.
 * Negative segments, such as a business loss, stack below the zero line.
 */
export function StackedBarChart({ title, detail, bars }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const minCents = Math.min(...bars.map(bar => sumSegments(bar, -1)));
  const maxCents = Math.max(...bars.map(bar => sumSegments(bar, 1)));
  if (minCents === maxCents) return null;

  const toLength = cents =>
    (Math.abs(cents) / (maxCents - minCents)) * PLOT_HEIGHT;
  const toOffset = cents => toLength(cents - minCents);
  const legend = groupBy(
    bars.flatMap(bar => bar.segments),
    segment => segment.category,
  ).map(([segment]) => segment);

  return (
    <Card style={styles.card}>
      <CardHeading title={title} detail={detail} />
      <View accessible role="img" aria-label={describeBars(title, bars)}>
        <View style={styles.plot}>
          {listTicks(minCents, maxCents).map(cents => (
            <View
              key={cents}
              style={[styles.tick, { bottom: toOffset(cents) }]}
            >
              <ChartText align="right" style={styles.tickLabel}>
                {formatTick(cents)}
              </ChartText>
              <View
                style={[
                  styles.gridLine,
                  cents === 0 && minCents < 0 && styles.zeroLine,
                ]}
              />
            </View>
          ))}
          {bars.map((bar, index) => (
            <View
              key={index}
              style={[
                styles.column,
                { paddingBottom: toOffset(sumSegments(bar, -1)) },
              ]}
            >
              <ChartText
                weight="semibold"
                color={bar.totalCents < 0 ? 'danger' : 'textPrimary'}
                style={styles.valueLabel}
              >
                {formatDollars(bar.totalCents)}
              </ChartText>
              <View style={styles.bar}>
                {sortBy(bar.segments, ({ cents }) => cents > 0).map(
                  ({ category, cents }, segmentIndex) => (
                    <View
                      key={category}
                      style={[
                        segmentIndex > 0 && styles.stackedSegment,
                        {
                          height: toLength(cents),
                          backgroundColor: getSeriesColor(colors, category),
                        },
                      ]}
                    />
                  ),
                )}
              </View>
            </View>
          ))}
        </View>
        <View style={styles.barLabels}>
          {bars.map((bar, index) => (
            <ChartText key={index} align="center" style={styles.barLabel}>
              {bar.label}
            </ChartText>
          ))}
        </View>
        <View style={styles.legend}>
          {legend.map(({ category, label }) => (
            <View key={category} style={styles.legendEntry}>
              <SeriesSwatch category={category} />
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

// Text in the plot cannot grow without overlapping; the tables repeat its figures at any size.
function ChartText(textProps) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={1}
      numberOfLines={1}
      {...textProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { gap: spacing.sm },
    plot: {
      flexDirection: 'row',
      height: PLOT_HEIGHT + VALUE_LABEL_HEIGHT,
      paddingLeft: AXIS_WIDTH,
    },
    tick: {
      position: 'absolute',
      left: 0,
      right: 0,
      flexDirection: 'row',
      alignItems: 'center',
      height: 16,
      marginBottom: -8,
    },
    tickLabel: { width: AXIS_WIDTH + 6, marginLeft: -6, paddingRight: 6 },
    gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
    zeroLine: { backgroundColor: colors.borderStrong },
    column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    valueLabel: { marginBottom: 3, backgroundColor: colors.surface },
    bar: {
      flexDirection: 'column-reverse',
      width: '60%',
      maxWidth: 64,
      overflow: 'hidden',
      borderTopLeftRadius: 4,
      borderTopRightRadius: 4,
    },
    stackedSegment: {
      minHeight: 3,
      borderBottomWidth: 1,
      borderBottomColor: colors.surface,
    },
    barLabels: { flexDirection: 'row', marginTop: 6, paddingLeft: AXIS_WIDTH },
    barLabel: { flex: 1 },
    legend: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      columnGap: spacing.lg,
      rowGap: spacing.xs,
      marginTop: spacing.sm,
    },
    legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  }),
);
