import { useWindowDimensions } from 'react-native';
import {
  formatDate,
  formatFinancialYear,
} from '../../../functions/domain/dates';
import { LINE_CATEGORY_LABELS } from '../../../functions/domain/documents';
import { StackedBarChart } from './StackedBarChart';

const MIN_WINDOW_WIDTH_PER_BAR = 76;
const MAX_BAR_COUNT = 8;

const PERIOD_END_LABELS = {
  weekly: 'Week ending',
  fortnightly: 'Fortnight ending',
  fourWeekly: 'Four weeks ending',
  halfMonthly: 'Half-month ending',
  monthly: 'Month ending',
};

function listBars({ periods, years }) {
  const payBars = periods.map(period => ({
    label: formatDate(period.periodEnd, { hasYear: false }),
    totalCents: period.grossCents,
    segments: Object.entries(period.amounts).map(([category, cents]) => ({
      category,
      label: LINE_CATEGORY_LABELS.earning[category],
      cents,
    })),
  }));
  const yearBars = years.map(year => ({
    label: formatFinancialYear(year.financialYear),
    totalCents: year.totalCents,
    segments: [
      { category: 'businessNet', label: 'Business net', cents: year.netCents },
      { category: 'addBack', label: 'Add-backs', cents: year.addBackCents },
    ],
  }));
  return [...payBars, ...yearBars].map(bar => ({
    ...bar,
    segments: bar.segments.filter(({ cents }) => cents !== 0),
  }));
}

/** The latest pay periods or tax years of one income source. */
export function SourceChart({ source, isNamed }) {
  const { width } = useWindowDimensions();
  const barCount = Math.min(
    Math.floor(width / MIN_WINDOW_WIDTH_PER_BAR),
    MAX_BAR_COUNT,
  );
  const bars = listBars(source).slice(-barCount);
  if (bars.length === 0) return null;

  return (
    <StackedBarChart
      title={
        source.type === 'business'
          ? 'Income by tax year'
          : 'Gross pay by period'
      }
      detail={isNamed ? source.name : PERIOD_END_LABELS[source.frequency]}
      bars={bars}
    />
  );
}
