import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import {
  FREQUENCY_LABELS,
  LINE_CATEGORY_LABELS,
  LINE_TYPE_LABELS,
} from '../../../functions/domain/documents';
import { formatCents } from '../../../functions/domain/money';
import {
  formatRateText,
  lineFormSchema,
} from '../../../functions/domain/review';
import { useServices } from '../../contexts/services-context';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { FieldPair } from './FieldPair';
import { FormChoiceField } from './FormChoiceField';
import { KEYBOARD_TYPES } from './keyboard-types';
import { RowSheet } from './RowSheet';

const NOUNS = {
  earning: 'earnings line',
  addBack: 'add-back',
  otherIncome: 'other income',
};

const ADD_BACK_HINT =
  'For the whole business, before the applicant’s share. It adds to any depreciation and interest already listed.';

function formatOptionalCents(cents) {
  return cents == null ? '' : formatCents(cents);
}

function getFormValues(line, createUuid) {
  return {
    id: line.id ?? createUuid(),
    type: line.type,
    category: line.category ?? null,
    label: line.label ?? '',
    frequency: line.frequency ?? null,
    isPreTax: line.isPreTax ?? null,
    amountCents: formatOptionalCents(line.amountCents),
    ytdCents: formatOptionalCents(line.ytdCents),
    hours: String(line.hours ?? ''),
    rateCents: line.rateCents == null ? '' : formatRateText(line.rateCents),
  };
}

/** Edits `line`, or adds one of `lineTypes` when `line` has no id yet. */
export function LineSheet({ document, line, lineTypes, onChange, onClose }) {
  const { createUuid } = useServices();
  const [defaultValues] = useState(() => getFormValues(line, createUuid));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(lineFormSchema),
  });
  const { control, setValue } = form;
  const type = useWatch({ control, name: 'type' });
  const amountField = (
    <FormTextField
      control={control}
      name="amountCents"
      label={type === 'addBack' ? 'Amount for the year' : 'Amount'}
      hint={type === 'addBack' ? ADD_BACK_HINT : undefined}
      keyboardType={
        type === 'earning' ? KEYBOARD_TYPES.signedMoney : KEYBOARD_TYPES.money
      }
      selectTextOnFocus
    />
  );

  function resetTypeDetails() {
    setValue('category', null);
    setValue('isPreTax', null);
  }

  return (
    <RowSheet
      noun={NOUNS[type] ?? 'line'}
      document={document}
      row={line.id ? line : null}
      form={form}
      onChange={onChange}
      onClose={onClose}
    >
      {lineTypes.length > 1 && (
        <FormChoiceField
          control={control}
          name="type"
          label="Type"
          options={Object.fromEntries(
            lineTypes.map(key => [key, LINE_TYPE_LABELS[key]]),
          )}
          onChange={resetTypeDetails}
        />
      )}
      {LINE_CATEGORY_LABELS[type] && (
        <FormChoiceField
          control={control}
          name="category"
          label="Category"
          options={LINE_CATEGORY_LABELS[type]}
        />
      )}
      <FormTextField control={control} name="label" label="Description" />
      {type === 'earning' ? (
        <>
          <FieldPair>
            {amountField}
            <FormTextField
              control={control}
              name="ytdCents"
              label="Year to date"
              placeholder="Optional"
              keyboardType={KEYBOARD_TYPES.signedMoney}
            />
          </FieldPair>
          <FieldPair>
            <FormTextField
              control={control}
              name="hours"
              label="Hours"
              placeholder="Optional"
              keyboardType={KEYBOARD_TYPES.signedMoney}
            />
            <FormTextField
              control={control}
              name="rateCents"
              label="Rate"
              placeholder="Optional"
              keyboardType={KEYBOARD_TYPES.money}
            />
          </FieldPair>
        </>
      ) : (
        amountField
      )}
      {type === 'otherIncome' && (
        <FormChoiceField
          control={control}
          name="frequency"
          label="Paid"
          options={FREQUENCY_LABELS}
        />
      )}
      {type === 'deduction' && (
        <Controller
          control={control}
          name="isPreTax"
          render={({ field }) => (
            <SegmentedControl
              label="When it is deducted"
              options={[
                { value: true, label: 'Before tax' },
                { value: false, label: 'After tax' },
              ]}
              value={field.value ?? false}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </RowSheet>
  );
}
