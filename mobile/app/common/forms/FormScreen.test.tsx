import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as field from '@village/contract/validation/fields';
import Joi from 'joi';
import {Provider} from 'react-redux';

import {answerWith} from '../../../test/scriptedServer';
import {leaveAccount} from '../../auth/account';
import {store} from '../../redux/store';
import {ApiError, ownError} from '../../services/api/ApiError';
import {pickPhotos} from '../../services/device/photos';
import {TextField} from '../../ui/fields/TextField';
import {showToast} from '../../ui/showToast';
import {FormScreen} from './FormScreen';
import {PhotosField} from './PhotosField';
import {useApiForm} from './useApiForm';

jest.mock('../../ui/showToast');
jest.mock('../../services/device/photos', () => ({pickPhotos: jest.fn()}));
jest.mock('../../services/device/formPart');
jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const submit = jest.fn();
const blank = {title: '', place: '', photos: []};
const schema = Joi.object({
  title: field.title.required(),
  place: field.text(0, 50),
  photos: Joi.array(),
});

function PostForm(options) {
  const form = useApiForm({schema, submit, ...options});
  return (
    <FormScreen form={form}>
      <TextField control={form.control} name="title" label="Title" />
      <TextField control={form.control} name="place" label="Place" />
      <PhotosField
        control={form.control}
        name="photos"
        label="Photos"
        max={3}
      />
    </FormScreen>
  );
}

const app = (options = {defaultValues: blank, draft: 'post'}) => (
  <Provider store={store}>
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Form">
          {() => <PostForm {...options} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  </Provider>
);

const input = label => screen.getByLabelText(label);
const type = (label, text) =>
  act(async () => fireEvent.changeText(input(label), text));
const press = name =>
  act(async () => {
    fireEvent.press(screen.getByRole('button', {name}));
  });
const reopen = () => {
  screen.unmount();
  render(app());
};

beforeEach(() => {
  leaveAccount();
  submit.mockReset();
});

test('the schema’s refusal shows under its field until it is put right', async () => {
  render(app());
  await type('Title', 'ab');
  await press('Save');
  expect(screen.getByText('Enter at least 3 characters.')).toBeTruthy();
  expect(submit).not.toHaveBeenCalled();

  await type('Title', 'abc');
  expect(screen.queryByText('Enter at least 3 characters.')).toBeNull();
});

test('the server’s refusal goes to the nearest field, or else to a toast', async () => {
  const fields = {'photos.0': 'Photo gone', chip: 'Bad chip'};
  submit.mockRejectedValue(
    new ApiError(422, {code: 'invalid', message: '', fields}),
  );
  render(app());
  await type('Title', 'Chat perdu');
  await press('Save');

  expect(screen.getByText('Photo gone')).toBeTruthy();
  expect(showToast).toHaveBeenCalledWith('Bad chip', {tone: 'danger'});
});

test('a draft and its request id outlive the screen, until it is sent', async () => {
  submit.mockRejectedValueOnce(ownError('timeout'));
  render(app());
  await type('Title', ' Chat perdu ');
  await press('Save');

  reopen();
  expect(screen.getByText('Your draft has been restored.')).toBeTruthy();
  await press('Save');
  expect(submit.mock.calls[1]).toEqual(submit.mock.calls[0]);
  expect(submit.mock.calls[1][0].title).toBe('Chat perdu');

  reopen();
  expect(input('Title').props.value).toBe('');
});

test('starting over, or erasing all, leaves no draft', async () => {
  render(app());
  await type('Title', 'Chat');
  reopen();
  await press('Start over');
  expect(input('Title').props.value).toBe('');

  await type('Title', 'C');
  await type('Title', '');
  reopen();
  expect(screen.queryByText('Your draft has been restored.')).toBeNull();
});

test('fresher data reaches only the fields that were not touched', async () => {
  render(app({values: {...blank, title: 'Saved', place: 'Saved'}}));
  await type('Title', 'Typed');
  screen.rerender(app({values: {...blank, title: 'Fresh', place: 'Fresh'}}));

  await waitFor(() => expect(input('Place').props.value).toBe('Fresh'));
  expect(input('Title').props.value).toBe('Typed');
});

test('saving waits for the photos, which keep their order', async () => {
  const finish = [];
  answerWith(() => new Promise(resolve => finish.push(resolve)));
  pickPhotos.mockResolvedValue({
    status: 'picked',
    photos: [{uri: 'file:a'}, {uri: 'file:b'}],
  });
  render(app());
  await type('Title', 'Chat perdu');
  await press('Gallery');
  await press('Save');
  await act(async () => finish[0]({data: {url: '/a'}}));
  expect(submit).not.toHaveBeenCalled();

  await act(async () => finish[1]({data: {url: '/b'}}));
  expect(submit.mock.calls[0][0].photos).toEqual(['/a', '/b']);
});

test('a refused camera is explained, and the form saves without photos', async () => {
  pickPhotos.mockResolvedValue({status: 'refused'});
  render(app());
  await type('Title', 'Chat perdu');
  await press('Camera');
  expect(screen.getByText(/was refused/)).toBeTruthy();

  await press('Save');
  expect(submit.mock.calls[0][0].photos).toEqual([]);
});
