/** The browser's date input. It reports on Enter or blur too, because each keystroke makes a valid but unfinished date. */
export function DatePicker({
  value,
  maximumDate,
  colorScheme,
  onChange,
  onDismiss,
}) {
  function submitDate({ target }) {
    if (target.value && target.checkValidity()) {
      onChange(target.value);
    }
    onDismiss();
  }

  function handleKeyDown(event) {
    event.target.dataset.isTyped = 'true';
    if (event.key === 'Enter') {
      submitDate(event);
    }
  }

  return (
    <input
      type="date"
      aria-label="Date"
      autoFocus
      defaultValue={value}
      max={maximumDate}
      style={{
        colorScheme,
        font: '16px sans-serif',
        padding: 12,
        borderRadius: 12,
        border: '1px solid gray',
      }}
      onKeyDown={handleKeyDown}
      onChange={event => !event.target.dataset.isTyped && submitDate(event)}
      onBlur={event => event.target.dataset.isTyped && submitDate(event)}
    />
  );
}
