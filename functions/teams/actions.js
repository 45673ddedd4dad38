import { z } from 'zod';
import { policySchema } from '../domain/policies/index.js';
import { emailSchema, teamNameSchema } from '../domain/teams/schemas.js';
import { dispatchUserAction } from '../platform/action-router.js';
import { deleteConfirmationSchema, idSchema } from '../platform/input.js';
import { deleteAccount } from './delete-account.js';
import { acceptInvitation, declineInvitation } from './invitation-responses.js';
import {
  inviteMember,
  resendInvitation,
  revokeInvitation,
} from './invitations.js';
import { removeMember, transferAdminRole } from './members.js';
import { deletePolicy, savePolicy } from './policies.js';
import { renameTeam } from './rename-team.js';

const invitationSchema = z.object({ invitationId: idSchema });
const memberSchema = z.object({ userId: idSchema });

const ACTIONS = {
  renameTeam: { schema: z.object({ name: teamNameSchema }), run: renameTeam },
  inviteMember: { schema: z.object({ email: emailSchema }), run: inviteMember },
  resendInvitation: { schema: invitationSchema, run: resendInvitation },
  revokeInvitation: { schema: invitationSchema, run: revokeInvitation },
  acceptInvitation: {
    schema: invitationSchema.extend({
      sharesApplicants: z.boolean().default(false),
    }),
    run: acceptInvitation,
  },
  declineInvitation: { schema: invitationSchema, run: declineInvitation },
  removeMember: { schema: memberSchema, run: removeMember },
  transferAdminRole: { schema: memberSchema, run: transferAdminRole },
  savePolicy: {
    schema: z.object({ policyId: idSchema.nullish(), policy: policySchema }),
    run: savePolicy,
  },
  deletePolicy: { schema: z.object({ policyId: idSchema }), run: deletePolicy },
  deleteAccount: {
    schema: z.object({
      confirmation: deleteConfirmationSchema,
    }),
    run: deleteAccount,
  },
};

export function handleTeamAction(request) {
  return dispatchUserAction(ACTIONS, request);
}
