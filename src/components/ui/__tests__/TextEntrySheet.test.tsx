import { act, fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderInSafeArea } from '@test/support/renderInSafeArea';
import { TextEntrySheet } from '../TextEntrySheet';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const typeName = (text: string) => fireEvent.changeText(screen.getByLabelText('Name'), text);

const CLOSE_ACTIONS = [
  ['the Close button', () => pressButton('Close')],
  ['the accessibility escape', () => fireEvent(screen.getByLabelText('Your name'), 'accessibilityEscape')],
  ...(Platform.OS === 'android'
    ? [['Android back', () => act(() => DeviceEventEmitter.emit('hardwareBackPress'))]]
    : []),
];

function renderSheet({ onSubmit = jest.fn(), onCommit = jest.fn() } = {}) {
  const onClose = jest.fn();
  renderInSafeArea(
    <Profiler id="sheet" onRender={onCommit}>
      <TextEntrySheet
        title="Your name"
        field={{ label: 'Name' }}
        initialText="Player A"
        onSubmit={onSubmit}
        onClose={onClose}
      />
    </Profiler>,
  );
  return onClose;
}

describe.each(CLOSE_ACTIONS)('%s', (_, requestClose) => {
  test('closes a sheet with unchanged text', () => {
    const onClose = renderSheet();
    requestClose();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('asks before it discards changed text', () => {
    const onClose = renderSheet();
    typeName('Player B');
    requestClose();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});

test('Keep editing restores the changed text', () => {
  renderSheet();
  typeName('Player B');
  pressButton('Close');
  pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Player B');
});

test('Discard closes the sheet', () => {
  const onClose = renderSheet();
  typeName('Player B');
  pressButton('Close');
  pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the sheet stays open while onSubmit is pending', () => {
  const onClose = renderSheet({ onSubmit: jest.fn(() => new Promise(() => undefined)) });
  typeName('Player B');
  pressButton('Save');
  pressButton('Close');
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test("the field's value is current in the first commit after a keystroke", () => {
  const onCommit = jest.fn();
  renderSheet({ onCommit });
  onCommit.mockClear().mockImplementation(() => screen.getByLabelText('Name').props.value);
  typeName('Player B');
  expect(onCommit).toHaveNthReturnedWith(1, 'Player B');
});
