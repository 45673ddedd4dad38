import { FUNCTIONS_REGION } from '../../functions/domain/actions.js';
import { getInstance } from '../environment/instance.js';

/** Returns the emulator's URL of the function `functionName`. */
export function getFunctionUrl(functionName) {
  const { projectId, ports } = getInstance();
  return `http://127.0.0.1:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/${functionName}`;
}
