import { useIsCompactLayout } from '../../hooks/use-is-compact-layout';
import { ListRow } from './ListRow';

/** A ListRow that gives its icon's space to the text on a narrow window or at large text sizes. */
export function AdaptiveListRow({ icon, ...rowProps }) {
  const isCompactLayout = useIsCompactLayout();
  return <ListRow icon={isCompactLayout ? undefined : icon} {...rowProps} />;
}
