import { HeroSkeleton } from '../ui/HeroSkeleton';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { SkeletonList } from '../ui/SkeletonList';

/** The loading state of a screen that starts with the annual total. */
export function IncomeSkeleton() {
  return (
    <>
      <HeroSkeleton height={156} />
      <SkeletonBlock width={130} height={18} />
      <SkeletonList rowCount={5} hasIcons={false} />
    </>
  );
}
