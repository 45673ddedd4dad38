import { useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { formatCents, formatDollars } from '../../../functions/domain/money';
import { createThemedStyles, maxFontScales, spacing } from '../../theme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { calculateColumnWidths } from './column-widths';
import { Difference, PercentChange } from './Difference';
import { StackedComparison } from './StackedComparison';

// Lengths at the default text size. Rows have fixed heights so that the pinned labels line up with the scrolling values.
const HEADER_HEIGHT = 38;
const TITLED_HEADER_HEIGHT = 66;
const ROW_HEIGHT = 50;

/**
 * The rows of `compareItems`. Two items get a Difference column. With more, the
 * values scroll sideways and each shows its change from the one before.
 */
export function ComparisonTable({ comparison }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), maxFontScales.content);
  const { items, rows, isAnnual } = comparison;
  const isPair = items.length === 2;
  const hasTitles = items.some(item => item.title !== items[0].title);
  const formatAmount = isAnnual ? formatDollars : formatCents;

  function describeRow({ label, values, changes }) {
    const cells = items.map((item, index) => {
      const value =
        values[index] === null ? 'not shown' : formatAmount(values[index]);
      const change = changes[index]
        ? `, ${describeChange(changes[index])}`
        : '';
      return `${item.title} ${item.columnLabel}: ${value}${change}`;
    });
    return `${label}. ${cells.join('. ')}`;
  }

  const characterCount = Math.max(
    ...rows.flatMap(row =>
      row.values.map(cents => formatAmount(cents ?? 0).length),
    ),
  );
  const columns = calculateColumnWidths({
    windowWidth,
    scale,
    itemCount: items.length,
    characterCount,
  });
  if (!columns) {
    return (
      <StackedComparison
        comparison={comparison}
        hasTitles={hasTitles}
        describeRow={describeRow}
        formatAmount={formatAmount}
      />
    );
  }

  const headerStyle = [
    styles.row,
    hasTitles && styles.titledHeader,
    { height: (hasTitles ? TITLED_HEADER_HEIGHT : HEADER_HEIGHT) * scale },
  ];
  const rowStyle = [styles.row, styles.bodyRow, { height: ROW_HEIGHT * scale }];
  const valueStyle = [styles.cell, { width: columns.valueWidth }];
  const changeStyle = [styles.cell, { width: columns.differenceWidth }];

  return (
    <>
      <Card padded={false} style={styles.table}>
        <View
          aria-hidden
          style={[
            columns.isScrollable && styles.pinned,
            { width: columns.labelWidth },
          ]}
        >
          <View style={headerStyle}>
            <Text
              variant="caption"
              weight="semibold"
              color="textSecondary"
              style={styles.label}
            >
              {isAnnual ? 'Per year' : 'Period ending'}
            </Text>
          </View>
          {rows.map(row => (
            <View key={row.key} style={rowStyle}>
              <Text
                variant="bodySmall"
                weight={row.isTotal ? 'semibold' : 'regular'}
                numberOfLines={2}
                style={styles.label}
              >
                {row.label}
              </Text>
            </View>
          ))}
        </View>
        <ScrollView
          ref={scrollRef}
          horizontal
          persistentScrollbar
          snapToInterval={columns.valueWidth}
          decelerationRate="fast"
          onContentSizeChange={() =>
            scrollRef.current?.scrollToEnd({ animated: false })
          }
          contentContainerStyle={styles.values}
        >
          <View aria-hidden style={[headerStyle, styles.valueRow]}>
            {items.map(item => (
              <View key={item.id} style={valueStyle}>
                {hasTitles && (
                  <Text
                    variant="caption"
                    color="textSecondary"
                    align="right"
                    numberOfLines={2}
                  >
                    {item.title}
                  </Text>
                )}
                <Text
                  variant="caption"
                  weight="semibold"
                  color="textSecondary"
                  numberOfLines={1}
                >
                  {item.columnLabel}
                </Text>
              </View>
            ))}
            {isPair && (
              <View style={changeStyle}>
                <Text variant="caption" weight="semibold" color="textSecondary">
                  Difference
                </Text>
              </View>
            )}
          </View>
          {rows.map(row => (
            <View
              key={row.key}
              accessible
              aria-label={describeRow(row)}
              style={[rowStyle, styles.valueRow]}
            >
              {row.values.map((cents, index) => (
                <View
                  key={items[index].id}
                  style={[
                    valueStyle,
                    !isPair &&
                      row.changes[index]?.isHighlighted &&
                      styles.highlighted,
                  ]}
                >
                  <Text
                    variant="bodySmall"
                    weight={
                      row.isTotal && cents !== null ? 'semibold' : 'regular'
                    }
                    color={cents === null ? 'textSecondary' : 'textPrimary'}
                    tabular
                    numberOfLines={1}
                  >
                    {cents === null ? '—' : formatAmount(cents)}
                  </Text>
                  {!isPair && row.changes[index]?.isHighlighted && (
                    <PercentChange change={row.changes[index]} />
                  )}
                </View>
              ))}
              {isPair && (
                <View
                  style={[
                    changeStyle,
                    row.changes[1]?.isHighlighted && styles.highlighted,
                  ]}
                >
                  <Difference
                    change={row.changes[1]}
                    formatAmount={formatAmount}
                  />
                </View>
              )}
            </View>
          ))}
        </ScrollView>
      </Card>
      {columns.isScrollable && (
        <Text variant="caption" color="textSecondary" align="center">
          Swipe the table for earlier columns
        </Text>
      )}
    </>
  );
}

function describeChange({ differenceCents, percentText, isHighlighted }) {
  if (differenceCents === 0) return 'same';
  const size = `${differenceCents > 0 ? 'up' : 'down'} ${percentText ?? 'from zero'}`;
  return isHighlighted ? `${size}, highlighted` : size;
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    table: { flexDirection: 'row' },
    pinned: { borderRightWidth: 1, borderRightColor: colors.border },
    label: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.xs },
    values: { flexDirection: 'column', flexGrow: 1 },
    row: { flexDirection: 'row', alignItems: 'center' },
    bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
    valueRow: { paddingRight: spacing.xs },
    titledHeader: { alignItems: 'flex-end', paddingBottom: 6 },
    cell: {
      flexGrow: 1,
      alignItems: 'flex-end',
      paddingRight: 5,
      paddingVertical: 2,
      // The border keeps neighbouring highlights apart.
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: 10,
    },
    highlighted: { backgroundColor: colors.warningSubtle },
  }),
);
