import Search from 'lucide-react-native/icons/search';
import { EmptyState } from '../ui/EmptyState';

export function NoSearchResults({ onClear }) {
  return (
    <EmptyState
      icon={Search}
      title="No matches"
      message="Check the spelling, or try the employer’s name or ABN."
      action={{ label: 'Clear search', variant: 'secondary', onPress: onClear }}
    />
  );
}
