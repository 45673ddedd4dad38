import { ACTIONS_BY_FUNCTION } from '../../functions/domain/actions.js';
import { getFunctionUrl } from '../client/function-url.js';

const FUNCTION_NAMES = [
  ...Object.keys(ACTIONS_BY_FUNCTION),
  'uploadDocument',
  'downloadFile',
  'downloadPageImage',
];

/** Starts each function's emulator process, which takes seconds, with a request that it refuses. */
export async function warmFunctions() {
  for (const functionName of FUNCTION_NAMES) {
    await fetch(getFunctionUrl(functionName), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: {} }),
    });
  }
}
