import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderSignedIn } from '@/testing/render';
import { ProvinceField } from './CatalogueFields';
import { DateField } from './DateField';

async function pick(label, date) {
  await act(async () => fireEvent.press(screen.getByLabelText(label)));
  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  picker.onValueChange({}, date);
}

it.each([
  ['00:15', new Date(2024, 8, 1, 0, 15)],
  ['23:45', new Date(2024, 8, 1, 23, 45)],
])(
  'gives the day picked at %s on the phone’s own clock',
  async (_time, date) => {
    const onChange = jest.fn();
    renderSignedIn(<DateField label="Inicio" value="" onChange={onChange} />);
    await pick('Inicio', date);
    expect(onChange).toHaveBeenCalledWith('2024-09-01');
  }
);

it('gives a time in 24 hours', async () => {
  const onChange = jest.fn();
  renderSignedIn(
    <DateField mode="time" label="Vuelta" value="07:30" onChange={onChange} />
  );
  await pick('Vuelta', new Date(2000, 0, 1, 15, 5));
  expect(onChange).toHaveBeenCalledWith('15:05');
});

it('lists all 52 provinces in the native picker', async () => {
  const onChange = jest.fn();
  renderSignedIn(<ProvinceField value="" onChange={onChange} />);
  if (Platform.OS === 'ios')
    await act(async () => fireEvent.press(screen.getByLabelText('Provincia')));
  const picker = screen.UNSAFE_getByType(Picker);
  expect(picker.props.children.filter(item => item.props.value)).toHaveLength(
    52
  );
  picker.props.onValueChange('21');
  expect(onChange).toHaveBeenCalledWith('21');
});
