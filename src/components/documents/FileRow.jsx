import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { ListRow } from '../ui/ListRow';

/** A ListRow that gives its icon's space to the text on a narrow window or at large text sizes. */
export function FileRow({ icon, ...rowProps }) {
  const isNarrowWindow = useIsNarrowWindow();
  const isLargeText = useIsLargeText();
  return (
    <ListRow
      icon={isNarrowWindow || isLargeText ? undefined : icon}
      {...rowProps}
    />
  );
}
