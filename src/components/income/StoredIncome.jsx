import Lock from 'lucide-react-native/icons/lock';
import { sortBy } from '../../../functions/domain/collections';
import { formatDollars } from '../../../functions/domain/money';
import { POLICY_CATEGORY_LABELS } from '../../../functions/domain/policies';
import { Banner } from '../ui/Banner';
import { CacheNote } from '../ui/CacheNote';
import { HeroCard } from '../ui/HeroCard';
import { SectionHeader } from '../ui/SectionHeader';
import { IncomeSources } from './IncomeSources';

/** The server's last assessment from the phone's cache, for when the documents cannot be loaded. `fallback` shows without one. */
export function StoredIncome({ applicantQuery, componentsQuery, fallback }) {
  const summary = applicantQuery.data?.summary;
  const components = componentsQuery.data ?? [];
  if (summary?.annualIncomeCents == null || components.length === 0)
    return fallback;

  const categoryOrder = Object.keys(POLICY_CATEGORY_LABELS);
  return (
    <>
      <HeroCard
        label={
          summary.needsReviewCount > 0
            ? 'Provisional annual income'
            : 'Annual assessed income'
        }
        value={formatDollars(summary.annualIncomeCents)}
      />
      <SectionHeader
        title="Sources"
        detail={<CacheNote query={componentsQuery} />}
      />
      <IncomeSources
        components={sortBy(components, ({ key }) => categoryOrder.indexOf(key))}
        annualIncomeCents={summary.annualIncomeCents}
      />
      {!componentsQuery.isRefreshing && (
        <Banner
          tone="neutral"
          icon={Lock}
          message="Charts, deposits and changes need a connection."
        />
      )}
    </>
  );
}
