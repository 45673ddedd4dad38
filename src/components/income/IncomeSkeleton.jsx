import { radii } from '../../theme';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { SkeletonList } from '../ui/SkeletonList';

const HERO_HEIGHT = 156;

/** The loading state of a screen that starts with the annual total. */
export function IncomeSkeleton() {
  return (
    <>
      <SkeletonBlock height={HERO_HEIGHT} radius={radii.hero} />
      <SkeletonList />
    </>
  );
}
