import { httpsCallable } from 'firebase/functions';
import { getFunctionName } from '../../../functions/domain/actions';
import { getLocalDate } from '../../../functions/domain/dates';
import {
  AppError,
  createUnexpectedError,
  createUnreachableError,
  toAppError,
} from '../app-error';

const DEFAULT_TIMEOUT_MS = 70_000;
const LONG_TIMEOUT_MS = 540_000;
const LONG_ACTIONS = [
  'generateReport',
  'exportApplicant',
  'createLenderPack',
  'deleteApplicant',
  'deleteAccount',
];

// The SDK appends the HTTP status to a message, and reports no response as status 0.
const MESSAGE_PATTERN = /^(.*) \[(\d+)\]$/s;

function convertCallableError(error) {
  if (!error.code?.startsWith('functions/')) {
    return toAppError(error);
  }
  const code = error.code.replace('functions/', '');
  const [, message, httpStatus = '0'] =
    error.message.match(MESSAGE_PATTERN) ?? [];
  if (httpStatus === '0') {
    return createUnreachableError(error);
  }
  // An unhandled server exception or a gateway error carries only its code as the message.
  if (message.toLowerCase() === code) {
    return createUnexpectedError(error);
  }
  return new AppError(message, {
    code,
    reason: error.details?.reason,
    cause: error,
  });
}

/** Runs a server action and returns its result, or throws an AppError. An applicant action also gets the user's local date. */
export async function callAction({ functions }, action, payload = {}) {
  const callFunction = httpsCallable(functions, getFunctionName(action), {
    timeout: LONG_ACTIONS.includes(action)
      ? LONG_TIMEOUT_MS
      : DEFAULT_TIMEOUT_MS,
  });
  try {
    const { data } = await callFunction({
      action,
      payload: payload.applicantId
        ? { assessedOn: getLocalDate(), ...payload }
        : payload,
    });
    return data;
  } catch (error) {
    throw convertCallableError(error);
  }
}
