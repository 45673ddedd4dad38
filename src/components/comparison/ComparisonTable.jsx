import { useRef, useState } from 'react';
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
import { Difference, PercentChange } from './Difference';

// Lengths at the default text size. Rows have fixed heights so that the pinned labels line up with the scrolling values.
const LABEL_WIDTH = 104;
const MIN_VALUE_WIDTH = 78;
const CHARACTER_WIDTH = 8.6;
const HIGHLIGHT_PADDING = 10;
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
  const [viewportWidth, setViewportWidth] = useState(0);
  const scale = Math.min(
    Math.max(useWindowDimensions().fontScale, 1),
    maxFontScales.content,
  );
  const { items, rows, isAnnual } = comparison;
  const isPair = items.length === 2;
  const hasTitles = items.some(item => item.title !== items[0].title);
  const formatAmount = isAnnual ? formatDollars : formatCents;

  const maxCharacterCount = Math.max(
    ...rows.flatMap(row =>
      row.values.map(cents => formatAmount(cents ?? 0).length),
    ),
  );
  const valueWidth = Math.max(
    maxCharacterCount * CHARACTER_WIDTH,
    MIN_VALUE_WIDTH,
  );
  const changeWidth = valueWidth + HIGHLIGHT_PADDING;
  const contentWidth =
    (items.length * valueWidth + (isPair ? changeWidth : 0)) * scale;
  const isScrollable = viewportWidth > 0 && contentWidth > viewportWidth;
  // Scrolling stops on whole columns: a half-hidden amount would read as a smaller one.
  const snapWidth = Math.max(
    viewportWidth /
      Math.max(Math.floor(viewportWidth / (valueWidth * scale)), 1),
    valueWidth * scale,
  );

  const headerStyle = [
    styles.row,
    { height: (hasTitles ? TITLED_HEADER_HEIGHT : HEADER_HEIGHT) * scale },
  ];
  const rowStyle = [styles.row, styles.bodyRow, { height: ROW_HEIGHT * scale }];
  const valueStyle = [
    styles.cell,
    { width: isScrollable ? snapWidth : valueWidth * scale },
  ];
  const changeStyle = [
    styles.cell,
    { width: isScrollable ? snapWidth : changeWidth * scale },
  ];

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

  return (
    <Card padded={false} style={styles.table}>
      <View
        aria-hidden
        style={[
          styles.labels,
          isScrollable && styles.pinned,
          { width: LABEL_WIDTH * scale },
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
        snapToInterval={snapWidth}
        decelerationRate="fast"
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={() =>
          scrollRef.current?.scrollToEnd({ animated: false })
        }
        contentContainerStyle={styles.values}
      >
        <View aria-hidden style={headerStyle}>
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
            style={rowStyle}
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
                  weight={row.isTotal ? 'semibold' : 'regular'}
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
  );
}

function describeChange({ differenceCents, percentText, isHighlighted }) {
  if (differenceCents === 0) return 'same';
  const size = `${differenceCents > 0 ? 'up' : 'down'} ${percentText ?? 'from zero'}`;
  return isHighlighted ? `${size}, highlighted` : size;
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    table: { flexDirection: 'row', paddingRight: spacing.xs },
    labels: { maxWidth: '45%' },
    pinned: { borderRightWidth: 1, borderRightColor: colors.border },
    label: { flex: 1, paddingLeft: spacing.md },
    values: { flexDirection: 'column', flexGrow: 1 },
    row: { flexDirection: 'row', alignItems: 'center' },
    bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },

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
