import { useServices } from '../contexts/services-context';
import { callAction } from '../lib/firebase/call-action';
import { useOnlineMutation } from './use-online-mutation';

/** Returns a mutation that runs the server action `actionName` with the payload given to `mutate`. */
export function useAction(actionName) {
  const { firebase } = useServices();
  return useOnlineMutation(payload =>
    callAction(firebase, actionName, payload),
  );
}
