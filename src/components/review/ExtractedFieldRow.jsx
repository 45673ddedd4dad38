import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  createThemedStyles,
  fontFamilies,
  heights,
  typography,
} from '../../theme';
import { TextField } from '../ui/TextField';
import { KEYBOARD_TYPES } from './keyboard-types';
import { OptionSheet } from './OptionSheet';
import { ReviewRow } from './ReviewRow';
import { ValueButton } from './ValueButton';
import { ValueStatus } from './ValueStatus';

const PLACEHOLDERS = {
  date: 'dd/mm/yyyy',
  year: 'yyyy–yy',
  percent: '0–100%',
  abn: '11 digits',
};

/** One field of the document, editable in place. `problem` is why it stopped the last save. */
export function ExtractedFieldRow({
  item,
  draft,
  openFlags,
  problem,
  canEdit,
  isSelected,
  inputRef,
  onSelect,
}) {
  const { name, label, valueType, options, isSigned } = item.definition;
  // Non-null while the input has focus, so that text is neither reformatted nor judged as it is typed.
  const [typedText, setTypedText] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const text = draft.getFieldText(name);
  const error = (typedText === null && draft.fieldErrors[name]) || problem;
  const isWide = valueType === 'text' || valueType === 'abn';

  function handleFocus() {
    setTypedText(text);
    onSelect();
  }

  function handleChangeText(newText) {
    setTypedText(newText);
    draft.setFieldText(name, newText);
  }

  function openOptions() {
    onSelect();
    setIsChoosing(true);
  }

  return (
    <ReviewRow
      label={label}
      status={<ValueStatus item={item} openFlags={openFlags} />}
      error={error}
      isSelected={isSelected}
      isWide={isWide}
      onSelect={onSelect}
    >
      {!canEdit && (
        <ValueButton
          text={text}
          placeholder="Not found"
          align={isWide ? 'left' : 'right'}
        />
      )}
      {canEdit && options && (
        <>
          <ValueButton
            label={label}
            text={text}
            placeholder="Choose"
            hasChevron
            onPress={openOptions}
          />
          <OptionSheet
            visible={isChoosing}
            title={label}
            options={{ ...options, '': 'Not stated' }}
            value={item.value?.valueText}
            onChange={key => draft.setFieldText(name, key)}
            onClose={() => setIsChoosing(false)}
          />
        </>
      )}
      {canEdit && !options && (
        <FieldInput
          ref={inputRef}
          accessibilityLabel={label}
          accessibilityHint={error}
          value={typedText ?? text}
          placeholder={PLACEHOLDERS[valueType] ?? 'Add'}
          keyboardType={KEYBOARD_TYPES[isSigned ? 'signedMoney' : valueType]}
          isWide={isWide}
          isInvalid={Boolean(error)}
          onFocus={handleFocus}
          onChangeText={handleChangeText}
          onBlur={() => setTypedText(null)}
        />
      )}
    </ReviewRow>
  );
}

function FieldInput({ isWide, isInvalid, ...inputProps }) {
  const styles = useStyles();
  return (
    <TextField
      autoCorrect={false}
      autoComplete="off"
      autoCapitalize="words"
      returnKeyType="done"
      selectTextOnFocus={!isWide}
      boxStyle={[styles.box, isInvalid && styles.invalidBox]}
      inputStyle={[
        styles.input,
        !isWide && styles.figure,
        inputProps.value !== '' && styles.filled,
      ]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    box: { minHeight: heights.touchTarget },
    invalidBox: { borderColor: colors.danger },
    input: { paddingHorizontal: 10, fontSize: typography.body.fontSize },
    figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
    filled: { fontFamily: fontFamilies.semibold },
  }),
);
