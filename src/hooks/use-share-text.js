import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/services-context';
import { throwAppError } from '../lib/app-error';

/** Returns a mutation that opens the share sheet with the text given to `mutate`. */
export function useShareText() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: text => sharing.shareText(text).catch(throwAppError),
  });
}
