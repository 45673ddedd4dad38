import { heights, radii } from '../../theme';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { SkeletonList } from '../ui/SkeletonList';

const PREVIEW_HEIGHT = 240;

/** The loading state of a screen that shows a page above a list. */
export function PageSkeleton() {
  return (
    <>
      <SkeletonBlock height={PREVIEW_HEIGHT} radius={radii.card} />
      <SkeletonBlock height={heights.touchTarget} radius={radii.control} />
      <SkeletonList />
    </>
  );
}
