import {act, render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {ScrollView, View} from 'react-native';

import {ChoiceField} from './fields/ChoiceField';
import {FormScroll} from './FormScroll';

test('a refused choice, which a phone cannot focus, is scrolled to', async () => {
  let form;
  function Form() {
    form = useForm({defaultValues: {kind: null}});
    return (
      <FormScroll>
        <ChoiceField
          control={form.control}
          name="kind"
          label="Kind"
          options={[{value: 'lost', label: 'Lost'}]}
        />
      </FormScroll>
    );
  }
  render(<Form />);
  View.prototype.measureLayout.mockImplementation((_, done) => done(0, 900));

  await act(async () =>
    form.setError('kind', {message: 'Choose one'}, {shouldFocus: true}),
  );
  const {scrollTo} = screen.UNSAFE_getByType(ScrollView).instance;
  expect(scrollTo.mock.calls).toEqual([[{y: 852}]]);
});
