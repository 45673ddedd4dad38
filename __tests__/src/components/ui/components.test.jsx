import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { BottomSheet } from '../../../../src/components/ui/BottomSheet';
import { Button } from '../../../../src/components/ui/Button';
import { CodeInput } from '../../../../src/components/ui/CodeInput';
import { InitialsAvatar } from '../../../../src/components/ui/InitialsAvatar';
import { ProgressBar } from '../../../../src/components/ui/ProgressBar';
import { QueryState } from '../../../../src/components/ui/QueryState';
import { SegmentedControl } from '../../../../src/components/ui/SegmentedControl';
import { Text } from '../../../../src/components/ui/Text';
import { TextField } from '../../../../src/components/ui/TextField';
import { ServicesProvider } from '../../../../src/contexts/services-context';
import { SheetProvider } from '../../../../src/contexts/sheet-context';

const services = { haptics: { playSelection() {} } };

function renderComponent(element) {
  render(
    <ServicesProvider services={services}>
      <SheetProvider>{element}</SheetProvider>
    </ServicesProvider>,
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

test('a field’s error is announced to VoiceOver', () => {
  renderComponent(<TextField label="ABN" error="Enter 11 digits" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter 11 digits',
  );
});

describe('Button', () => {
  test.each([
    ['reports a press', {}, 1],
    ['ignores a press while loading', { loading: true }, 0],
    ['ignores a press with a disabledReason', { disabledReason: 'Offline' }, 0],
  ])('%s', (behaviour, props, expectedCount) => {
    const onPress = jest.fn();
    renderComponent(<Button label="Save" onPress={onPress} {...props} />);

    pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  test('shows why it is disabled', () => {
    renderComponent(<Button label="Save" disabledReason="Offline" />);

    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });
});

test('TextField replaces its hint with the error', () => {
  renderComponent(<TextField label="ABN" hint="11 digits" error="Too short" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('11 digits')).toBeNull();
});

test('CodeInput keeps only the first digits of pasted text', () => {
  const onChangeText = jest.fn();
  renderComponent(
    <CodeInput label="Code" length={6} value="" onChangeText={onChangeText} />,
  );

  fireEvent.changeText(
    screen.getByLabelText('Code'),
    'is 482 917. Expires in 10',
  );

  expect(onChangeText).toHaveBeenCalledWith('482917');
});

test('SegmentedControl reports only a change of selection', () => {
  const onChange = jest.fn();
  const options = [
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
  ];
  renderComponent(
    <SegmentedControl options={options} value="light" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('radio', { checked: true }));
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(onChange.mock.calls).toEqual([['dark']]);
});

test('ProgressBar stops at 100% when the count passes the limit', () => {
  renderComponent(<ProgressBar segmentCount={2} completedCount={3} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 100,
  });
});

test.each([
  ['Mary Anne de Vries', 'MV'],
  ['cher', 'C'],
  ['𠮷田 花子', '𠮷花'],
])('InitialsAvatar shortens %s to %s', (name, expected) => {
  renderComponent(<InitialsAvatar name={name} />);

  expect(
    screen.getByText(expected, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

describe('BottomSheet', () => {
  function renderSheet(props) {
    const onClose = jest.fn();
    renderComponent(
      <>
        <Text>Screen content</Text>
        <BottomSheet visible title="Note" onClose={onClose} {...props} />
      </>,
    );
    return onClose;
  }

  test('hides the screen under it from screen readers', () => {
    renderSheet();

    expect(screen.getByText('Note')).toBeOnTheScreen();
    expect(screen.queryByText('Screen content')).toBeNull();
  });

  test('closes on Android back instead of navigating', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = renderSheet();
    const handleBackPress = jest.fn(addListener.mock.lastCall[1]);

    act(() => {
      handleBackPress();
    });

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(handleBackPress).toHaveReturnedWith(true);
  });

  test('stays open while submitting', () => {
    const onClose = renderSheet({ isSubmitting: true });

    fireEvent(screen.getByLabelText('Note'), 'accessibilityEscape');

    expect(onClose).not.toHaveBeenCalled();
  });

  test.each([
    ['Keep editing', 0],
    ['Discard', 1],
  ])(
    'with unsaved changes, "%s" closes it %i times',
    (answer, expectedCount) => {
      const onClose = renderSheet({ hasUnsavedChanges: true });

      pressButton('Close');
      pressButton(answer);

      expect(onClose).toHaveBeenCalledTimes(expectedCount);
    },
  );
});

describe('QueryState', () => {
  function renderQuery(query) {
    renderComponent(
      <QueryState query={query}>{data => <Text>{data}</Text>}</QueryState>,
    );
  }

  test('shows a skeleton until there is data', () => {
    renderQuery({ isLoading: true });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  test('shows cached data while it refreshes', () => {
    renderQuery({ data: 'Priya Raman', isRefreshing: true });

    expect(screen.getByText('Priya Raman')).toBeOnTheScreen();
  });

  test('retries a failed query', () => {
    const refetch = jest.fn();
    renderQuery({ error: new Error('Unavailable'), refetch });

    pressButton('Retry');

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('offers no retry when access is denied', () => {
    renderQuery({ error: new Error('Refused'), isDenied: true });

    expect(screen.getByText('Access denied')).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });
});
