import { BottomSheet } from '../ui/BottomSheet';
import { OptionList } from './OptionList';

/** Picks one key of `options`, which maps keys to labels, and closes. */
export function OptionSheet({
  options,
  value,
  onChange,
  onClose,
  ...sheetProps
}) {
  function selectOption(key) {
    onChange(key);
    onClose();
  }

  return (
    <BottomSheet onClose={onClose} {...sheetProps}>
      <OptionList options={options} value={value} onChange={selectOption} />
    </BottomSheet>
  );
}
