import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { heights, spacing } from '../../theme';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/ListCard';
import { ListCardItem } from '../ui/ListCardItem';
import { SectionHeader } from '../ui/SectionHeader';
import { AmountRow } from './AmountRow';
import { ExtractedFieldRow } from './ExtractedFieldRow';
import { TransactionFilters } from './TransactionFilters';

// Clears the footer, which rides on the keyboard, and the rest of the focused row.
const KEYBOARD_CLEARANCE = heights.button + 2 * spacing.md + spacing.xxl;

function ListScrollView(scrollProps) {
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      bottomOffset={KEYBOARD_CLEARANCE}
    />
  );
}

/**
 * Every value of the document. Only transactions are virtualised: a recycled row
 * would take a focused input with it. `children` come first,
 * and `totalsNotices` follow the first section.
 */
export function FigureList({
  draft,
  selection,
  openFlags,
  fieldProblems,
  canEdit,
  totalsNotices,
  onEditLine,
  onEditTransaction,
  children,
}) {
  const listRef = useRef(null);
  const headerRef = useRef(null);
  const rowRefs = useRef({});
  const inputRefs = useRef({});
  const { sections, transactionItems, selectedKey, selectItem, revealRequest } =
    selection;

  const revealSelectedItem = useEffectEvent(({ isFocused }) => {
    const index = transactionItems.findIndex(({ key }) => key === selectedKey);
    if (index !== -1) {
      listRef.current.scrollToIndex({
        index,
        animated: true,
        viewPosition: 0.5,
      });
      return;
    }
    rowRefs.current[selectedKey]?.measureLayout(headerRef.current, (_, top) =>
      listRef.current?.scrollToOffset({ offset: top, animated: !isFocused }),
    );
    const input = inputRefs.current[selectedKey];
    if (isFocused && input) input.focus();
    else Keyboard.dismiss();
  });

  useEffect(() => {
    if (!revealRequest) return undefined;
    // The row may have mounted in this commit, so its layout is read a frame later.
    const frameId = requestAnimationFrame(() =>
      revealSelectedItem(revealRequest),
    );
    return () => cancelAnimationFrame(frameId);
  }, [revealRequest]);

  function renderAmountRow(item, onEdit) {
    return (
      <AmountRow
        item={item}
        isSelected={item.key === selectedKey}
        onSelect={selectItem}
        onEdit={canEdit ? onEdit : undefined}
      />
    );
  }

  function renderSectionItem(item, { lineTypes }) {
    return (
      <View
        key={item.key}
        collapsable={false}
        ref={view => {
          rowRefs.current[item.key] = view;
        }}
      >
        {item.target === 'field' ? (
          <ExtractedFieldRow
            item={item}
            draft={draft}
            openFlags={openFlags}
            problem={
              fieldProblems.find(
                ({ fieldName }) => fieldName === item.definition.name,
              )?.message
            }
            canEdit={canEdit}
            isSelected={item.key === selectedKey}
            inputRef={input => {
              inputRefs.current[item.key] = input;
            }}
            onSelect={() => selectItem(item)}
          />
        ) : (
          renderAmountRow(item, line => onEditLine({ line, lineTypes }))
        )}
      </View>
    );
  }

  const header = (
    <View ref={headerRef} collapsable={false} style={styles.header}>
      {children}
      {sections
        .filter(section => canEdit || section.items.length > 0)
        .map((section, index) => (
          <Fragment key={section.id}>
            {section.title && <SectionHeader title={section.title} />}
            <ListCard>
              {section.items.map(item => renderSectionItem(item, section))}
              {canEdit && section.lineTypes.length > 0 && (
                <Button
                  label={section.addLabel}
                  variant="text"
                  size="medium"
                  icon={Plus}
                  onPress={() =>
                    onEditLine({
                      line: { type: section.lineTypes[0] },
                      lineTypes: section.lineTypes,
                    })
                  }
                />
              )}
            </ListCard>
            {index === 0 && totalsNotices}
          </Fragment>
        ))}
      {draft.document.transactions && (
        <TransactionFilters
          transactions={draft.document.transactions}
          matchCount={transactionItems.length}
          filter={selection.transactionFilter}
          onChange={selection.setTransactionFilter}
          onAdd={canEdit ? () => onEditTransaction(null) : undefined}
        />
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={transactionItems}
      keyExtractor={item => item.key}
      renderItem={({ item, index }) => (
        <ListCardItem
          isFirst={index === 0}
          isLast={index === transactionItems.length - 1}
        >
          {renderAmountRow(item, onEditTransaction)}
        </ListCardItem>
      )}
      ListHeaderComponent={header}
      renderScrollComponent={ListScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  header: { gap: spacing.gap },
});
