import { format } from 'date-fns/format';

export function getToday() {
  return format(new Date(), 'yyyy-MM-dd');
}
