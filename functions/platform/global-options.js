import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../domain/actions.js';

setGlobalOptions({ region: FUNCTIONS_REGION });
