import { z } from 'zod';
import { requireUser } from './caller.js';
import { parseInput } from './input.js';
import { createPublicError } from './public-error.js';

/**
 * Runs the action named in a callable request's `{ action, payload }` data.
 * `actions` maps each name to `{ schema, run(payload, context) }`.
 */
export async function dispatchAction(actions, request, context) {
  const requestSchema = z.object({
    action: z.enum(Object.keys(actions)),
    payload: z.looseObject({}),
  });
  const { action, payload } = parseInput(requestSchema, request.data);
  const { schema, run } = actions[action];
  try {
    return (await run(parseInput(schema, payload), context)) ?? {};
  } catch (error) {
    throw createPublicError(error, { action });
  }
}

/** Runs an action for a signed-in user, with `{ user }` as its context. */
export async function dispatchUserAction(actions, request) {
  const user = await requireUser(request.auth?.uid);
  return dispatchAction(actions, request, { user });
}
