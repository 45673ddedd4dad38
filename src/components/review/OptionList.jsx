import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

/** A radio group over `options`, which maps keys to labels. */
export function OptionList({ options, value, onChange }) {
  return (
    <ListCard role="radiogroup">
      {Object.entries(options).map(([key, label]) => (
        <ListRow
          key={key}
          role="radio"
          aria-checked={key === value}
          size="compact"
          title={label}
          leading={
            <Icon
              icon={key === value ? CircleCheck : Circle}
              color={key === value ? 'primary' : 'borderStrong'}
            />
          }
          onPress={() => onChange(key)}
        />
      ))}
    </ListCard>
  );
}
