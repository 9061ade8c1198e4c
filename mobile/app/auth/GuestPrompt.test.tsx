import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {aSession} from '../../test/scriptedServer';
import {navigationRef} from '../navigation/stack';
import {Button} from '../ui/Button';
import {leaveAccount, receiveUser} from './account';
import {GuestPrompt} from './GuestPrompt';
import {useRequireUser} from './useRequireUser';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const vote = jest.fn();
const Blank = () => null;
const press = name => fireEvent.press(screen.getByRole('button', {name}));
const goBack = () => act(() => navigationRef.goBack());

function Poll() {
  const requireUser = useRequireUser();
  return <Button label="Vote" onPress={() => requireUser(vote)} />;
}

function reachSignIn() {
  leaveAccount();
  render(
    <GuestPrompt>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Poll" component={Poll} />
          <Stack.Screen name="SignIn" component={Blank} />
        </Stack.Navigator>
      </NavigationContainer>
    </GuestPrompt>,
  );
  press('Vote');
  press('Sign in');
}

test('a guest’s action runs once, on coming back signed in', () => {
  reachSignIn();
  expect(navigationRef.getCurrentRoute().name).toBe('SignIn');
  receiveUser(aSession(1).user);
  expect(vote).not.toHaveBeenCalled();

  goBack();
  expect(vote).toHaveBeenCalledTimes(1);
});

test('it is dropped when the guest turns back, even if they sign in later', () => {
  reachSignIn();
  goBack();
  act(() => navigationRef.navigate('SignIn'));
  receiveUser(aSession(1).user);
  goBack();
  expect(vote).not.toHaveBeenCalled();
});
