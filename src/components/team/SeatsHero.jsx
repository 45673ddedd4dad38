import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import { formatCount } from '../../../functions/domain/text';
import { HeroCard } from '../ui/HeroCard';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { PLAN_TIER_LABELS } from './plan-labels';

const STATUS_BADGES = {
  active: { icon: Check, label: 'Active' },
  expired: { icon: Clock, label: 'Expired' },
  none: { icon: Minus, label: 'No plan' },
};

export function SeatsHero({ plan, takenSeatCount }) {
  return (
    <HeroCard
      size="medium"
      label={`${PLAN_TIER_LABELS[plan.planTier]} plan`}
      value={`${takenSeatCount} of ${formatCount(plan.seatLimit, 'seat')} taken`}
      badge={STATUS_BADGES[plan.planStatus]}
    >
      <ProgressBar
        label="Seats taken"
        segmentCount={plan.seatLimit}
        completedCount={takenSeatCount}
        color="onHero"
        trackColor="heroDivider"
      />
      <Text variant="caption" color="onHeroMuted">
        Plans and seats are managed on the web portal.
      </Text>
    </HeroCard>
  );
}
