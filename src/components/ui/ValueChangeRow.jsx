import { Text } from './Text';
import { ValueRow } from './ValueRow';

/** A ValueRow that reads "`fromText` → `toText`", or only `toText` when they are equal. */
export function ValueChangeRow({ label, fromText, toText }) {
  return (
    <ValueRow
      label={label}
      value={
        <Text color="textSecondary">
          {fromText !== toText && `${fromText} → `}
          <Text weight="semibold">{toText}</Text>
        </Text>
      }
    />
  );
}
