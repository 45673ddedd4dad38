import { useMutation } from '@tanstack/react-query';
import { createOfflineError, throwAppError } from '../lib/app-error';
import { useIsOnline } from './use-is-online';

/** Returns a mutation that is refused while offline and always fails with an AppError. */
export function useOnlineMutation(runMutation) {
  const isOnline = useIsOnline();
  return useMutation({
    async mutationFn(variables) {
      if (!isOnline) {
        throw createOfflineError();
      }
      return runMutation(variables).catch(throwAppError);
    },
  });
}
