import { formatCount } from '../../../functions/domain/text';
import { PLAN_TIER_LABELS } from '../team/plan-labels';
import { ListCard } from '../ui/ListCard';
import { StatusChip } from '../ui/StatusChip';
import { ValueRow } from '../ui/ValueRow';

/** The team and its plan. Without a plan it shows the `email` to use on the web portal. */
export function PlanSummary({ team, plan, email }) {
  return (
    <ListCard>
      {team && <ValueRow label="Team" value={team.name} />}
      {plan.planStatus === 'none' ? (
        <ValueRow label="Account" value={email} />
      ) : (
        <ValueRow
          label="Plan"
          value={`${PLAN_TIER_LABELS[plan.planTier]} · ${formatCount(plan.seatLimit, 'seat')}`}
        />
      )}
      {plan.checkedAt && (
        <ValueRow
          label="Status"
          value={<StatusChip status={plan.planStatus} />}
        />
      )}
    </ListCard>
  );
}
