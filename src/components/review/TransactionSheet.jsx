import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { formatDate } from '../../../functions/domain/dates';
import { formatCents } from '../../../functions/domain/money';
import { transactionFormSchema } from '../../../functions/domain/review';
import { useServices } from '../../contexts/services-context';
import { FormSegmentedControl } from '../ui/FormSegmentedControl';
import { FormTextField } from '../ui/FormTextField';
import { FieldPair } from './FieldPair';
import { KEYBOARD_TYPES } from './keyboard-types';
import { RowSheet } from './RowSheet';

const DIRECTION_LABELS = { credit: 'Deposit', debit: 'Withdrawal' };

function getFormValues(transaction, createUuid) {
  if (!transaction) {
    return {
      id: createUuid(),
      direction: 'credit',
      date: '',
      description: '',
      amountCents: '',
      balanceCents: '',
    };
  }
  const { id, date, description, amountCents, balanceCents } = transaction;
  return {
    id,
    direction: amountCents < 0 ? 'debit' : 'credit',
    date: formatDate(date),
    description,
    amountCents: formatCents(Math.abs(amountCents)),
    balanceCents: balanceCents === null ? '' : formatCents(balanceCents),
  };
}

/** Edits a statement's `transaction`, or adds one when it is null. */
export function TransactionSheet({ document, transaction, onChange, onClose }) {
  const { createUuid } = useServices();
  const [defaultValues] = useState(() =>
    getFormValues(transaction, createUuid),
  );
  const form = useForm({
    defaultValues,
    resolver: zodResolver(transactionFormSchema),
  });
  const { control } = form;

  return (
    <RowSheet
      noun="transaction"
      document={document}
      row={transaction}
      form={form}
      onChange={onChange}
      onClose={onClose}
    >
      <FormSegmentedControl
        control={control}
        name="direction"
        label="Type"
        optionLabels={DIRECTION_LABELS}
      />
      <FieldPair>
        <FormTextField
          control={control}
          name="amountCents"
          label="Amount"
          keyboardType={KEYBOARD_TYPES.money}
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="date"
          label="Date"
          placeholder="dd/mm/yyyy"
          keyboardType={KEYBOARD_TYPES.date}
          selectTextOnFocus
        />
      </FieldPair>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="balanceCents"
        label="Balance"
        isOptional
        keyboardType={KEYBOARD_TYPES.signedMoney}
      />
    </RowSheet>
  );
}
