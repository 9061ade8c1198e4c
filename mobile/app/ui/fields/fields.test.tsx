import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import {i18n} from '../../locales/i18n';
import {InstantField} from './InstantField';
import {NumberField} from './NumberField';
import {SelectField} from './SelectField';

const REUNION = [[0, 240]];

function renderField(Field, value, props) {
  let form;
  function Form() {
    form = useForm({defaultValues: {value}});
    return (
      <Field control={form.control} name="value" label="Field" {...props} />
    );
  }
  render(<Form />);
  return form;
}

function pick(part, date) {
  fireEvent.press(screen.getByRole('button', {name: new RegExp(part)}));
  const picker = screen
    .UNSAFE_getAllByType(DateTimePickerModal)
    .find(({props}) => props.isVisible);
  act(() => picker.props.onConfirm(date));
}

beforeAll(() => i18n.changeLanguage('en'));

test('an instant is picked by the village’s clock, and no time is guessed', () => {
  const form = renderField(InstantField, null, {clock: REUNION});
  pick('day', new Date(2027, 0, 16));
  expect(form.getValues('value')).toBe('2027-01-16');
  pick('time', new Date(2021, 0, 6, 2, 30));
  expect(form.getValues('value')).toBe('2027-01-15T22:30:00.000Z');
  expect(screen.getByText('16 January 2027')).toBeOnTheScreen();
});

test('a number stays as typed until the form sets another', () => {
  const form = renderField(NumberField, null, {decimals: 2, scale: 100});
  fireEvent.changeText(screen.getByLabelText('Field'), '12,');
  expect(screen.getByLabelText('Field')).toHaveDisplayValue('12,');
  expect(form.getValues('value')).toBe(1200);
  act(() => form.setValue('value', 350));
  expect(screen.getByLabelText('Field')).toHaveDisplayValue('3.50');
});

test('an option is found without its accents', () => {
  const options = [
    {value: 'bakery', label: 'Boulangerie', group: 'Alimentation'},
    {value: 'hospital', label: 'Hôpital', group: 'Santé'},
  ];
  const form = renderField(SelectField, null, {options, searchable: true});
  fireEvent.press(screen.getByRole('button', {name: /Field/}));
  fireEvent.changeText(screen.getByLabelText('Search'), 'hopi');
  fireEvent.press(screen.getByRole('radio'));
  expect(form.getValues('value')).toBe('hospital');
  expect(
    screen.getByRole('button', {name: 'Field: Hôpital'}),
  ).toBeOnTheScreen();
});
