import { getFieldDefinition } from '../domain/documents/index.js';
import { maskTypedText } from '../redaction/typed-text.js';

/** Masks tax file numbers in the names and descriptions of `changes`, the output of `changesSchema`. */
export function maskChanges(changes) {
  const fieldEntries = Object.entries(changes.fields).map(([name, text]) => [
    name,
    getFieldDefinition(name).valueType === 'text' ? maskTypedText(text) : text,
  ]);
  return {
    ...changes,
    fields: Object.fromEntries(fieldEntries),
    lines: changes.lines.map(line => ({
      ...line,
      label: maskTypedText(line.label),
    })),
    transactions: changes.transactions.map(transaction => ({
      ...transaction,
      description: maskTypedText(transaction.description),
    })),
  };
}
