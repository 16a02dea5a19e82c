/** What a user does. Each gesture first waits for its control. */
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

type Name = string | RegExp;

/** Of several controls with one name, presses the last, which is the one in a sheet or dialog. */
export async function press(name: Name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => void fireEvent.press(controls.at(-1)!));
}

export function openTab(name: Name) {
  return press(name, 'tab');
}

export async function typeText(label: Name, text: string) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => void fireEvent.changeText(fields.at(-1)!, text));
}

export async function toggleSwitch(label: Name) {
  const control = await screen.findByRole('switch', { name: label });
  await act(
    async () => void fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on)),
  );
}

export async function selectOption(label: string, optionLabel: string) {
  if (Platform.OS === 'ios') await press(label);
  else await screen.findByLabelText(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => props.prompt === label)!;
  const index = picker.props.children.findIndex((item: any) => item.props.label === optionLabel);
  if (index < 0) throw new Error(`The picker "${label}" has no option "${optionLabel}"`);
  await act(async () =>
    picker.props.onValueChange(picker.props.children[index].props.value, index),
  );
  if (Platform.OS === 'ios') await press('Done');
}

/** `value` is `2027-01-11` or `18:30`. */
export async function pickDateTime(label: string, value: string) {
  await press(label);
  const { onValueChange } =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker' as any).props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  const date = new Date(value.includes(':') ? `2020-01-01T${value}Z` : `${value}T12:00Z`);
  await act(async () => onValueChange({}, date));
  if (Platform.OS === 'ios') await press('Done');
}
