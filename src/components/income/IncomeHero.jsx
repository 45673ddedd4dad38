import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { isOpen } from '../../../functions/domain/checks';
import { listUnique } from '../../../functions/domain/collections';
import { formatFinancialYear } from '../../../functions/domain/dates';
import { formatDollars } from '../../../functions/domain/money';
import { formatCount } from '../../../functions/domain/text';
import { HeroCard } from '../ui/HeroCard';

const STAT_COUNT = 3;

function listStats({ totals, sources }) {
  const hasSource = type => sources.some(source => source.type === type);
  const createStat = (label, cents) => ({ label, value: formatDollars(cents) });
  const notIncluded = createStat('Not included', totals.notIncludedCents);
  const other =
    totals.otherCents !== 0 && createStat('Other', totals.otherCents);

  if (!hasSource('business')) {
    return [
      createStat('Base', totals.baseCents),
      createStat('Variable', totals.variableCents),
      other,
      notIncluded,
    ];
  }
  if (hasSource('employment')) {
    return [
      createStat('Employment', totals.baseCents + totals.variableCents),
      createStat('Business', totals.businessNetCents + totals.addBackCents),
      other,
      notIncluded,
    ];
  }
  const usedYears = listUnique(
    sources
      .flatMap(source => source.years)
      .filter(year => year.isUsed)
      .map(year => year.financialYear),
  );
  return [
    createStat('Business net', totals.businessNetCents),
    createStat('Add-backs', totals.addBackCents),
    other,
    usedYears.length === 1
      ? { label: 'Year used', value: formatFinancialYear(usedYears[0]) }
      : { label: 'Years used', value: String(usedYears.length) },
  ];
}

function getBadge(flags, isProvisional) {
  const countOpen = severity =>
    flags.filter(flag => isOpen(flag) && flag.severity === severity).length;
  if (countOpen('risk') > 0)
    return {
      icon: ShieldAlert,
      label: formatCount(countOpen('risk'), 'open risk'),
    };
  if (countOpen('warning') > 0)
    return {
      icon: TriangleAlert,
      label: formatCount(countOpen('warning'), 'warning'),
    };
  return isProvisional
    ? { icon: Eye, label: 'To review' }
    : { icon: Check, label: 'Verified' };
}

/** The applicant's annual total, what it is made of, and the most serious open flags. */
export function IncomeHero({ assessment, flags }) {
  return (
    <HeroCard
      label={
        assessment.isProvisional
          ? 'Provisional annual income'
          : 'Annual assessed income'
      }
      value={formatDollars(assessment.annualIncomeCents)}
      badge={getBadge(flags, assessment.isProvisional)}
      stats={listStats(assessment).filter(Boolean).slice(0, STAT_COUNT)}
    />
  );
}
