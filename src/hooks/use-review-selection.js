import { useCallback, useMemo, useState } from 'react';
import {
  getTransactions,
  isLowConfidence,
} from '../../functions/domain/documents';
import {
  createRowItem,
  filterTransactions,
  listReviewSections,
} from '../../functions/domain/review';
import { useHaptics } from './use-haptics';

const DEFAULT_TRANSACTION_FILTER = { view: 'deposits', query: '' };

/** Where a flag's evidence is on `document`, or undefined when it has no position there. */
function findFlagSource(flag, document) {
  return flag?.evidence.find(
    ({ documentId, pageNumber }) =>
      documentId === document.id && pageNumber !== null,
  );
}

function getItemState(item) {
  return { tab: 'figures', selectedKey: item?.key, source: { ...item?.value } };
}

/**
 * What the reviewer is looking at: the tab, the selected value or flag, and its
 * `source` on the page. A new `revealRequest` asks the list to scroll to the selection.
 */
export function useReviewSelection({ document, flags, initialFlagId }) {
  const haptics = useHaptics();
  const sections = listReviewSections(document);
  const sectionItems = sections.flatMap(section => section.items);
  const [transactionFilter, setTransactionFilter] = useState(
    DEFAULT_TRANSACTION_FILTER,
  );
  const transactionItems = useMemo(
    () =>
      filterTransactions(document.transactions ?? [], transactionFilter).map(
        row => createRowItem('transaction', row),
      ),
    [document.transactions, transactionFilter],
  );
  const items = [...sectionItems, ...transactionItems];

  const getFlagState = flag => ({
    tab: 'flags',
    selectedKey: flag?.id,
    source: { ...findFlagSource(flag, document) },
  });
  const [state, setState] = useState(() =>
    initialFlagId
      ? getFlagState(flags.find(({ id }) => id === initialFlagId))
      : getItemState(items[0]),
  );
  const [viewedKeys, setViewedKeys] = useState([]);

  const selectItem = useCallback(
    (item, revealRequest) => {
      haptics.playSelection();
      setState({ ...getItemState(item), revealRequest });
      setViewedKeys(keys => [...keys, item.key]);
    },
    [haptics, setState, setViewedKeys],
  );

  const uncertainItems = [
    ...sectionItems.filter(item => isLowConfidence(item.value)),
    ...getTransactions(document)
      .filter(isLowConfidence)
      .map(row => createRowItem('transaction', row)),
  ];
  const unviewedItems = uncertainItems.filter(
    ({ key }) => !viewedKeys.includes(key),
  );

  function revealUncertainItem() {
    const item = unviewedItems[0] ?? uncertainItems[0];
    if (item.target === 'transaction')
      setTransactionFilter({ view: 'uncertain', query: '' });
    selectItem(item, { isFocused: false });
  }

  const selectedIndex = items.findIndex(({ key }) => key === state.selectedKey);
  return {
    ...state,
    sections,
    transactionItems,
    transactionFilter,
    setTransactionFilter,
    previousItem: items[selectedIndex - 1],
    nextItem: items[selectedIndex + 1],
    uncertainCount: uncertainItems.length,
    unviewedUncertainCount: unviewedItems.length,
    selectItem,
    revealUncertainItem,
    revealField: fieldName =>
      selectItem(
        sectionItems.find(({ definition }) => definition?.name === fieldName),
        { isFocused: true },
      ),
    selectFlag: flag => setState(getFlagState(flag)),
    selectTab: tab =>
      setState(
        tab === 'flags' ? getFlagState(flags[0]) : getItemState(items[0]),
      ),
  };
}
