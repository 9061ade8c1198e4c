import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {render, screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {Provider} from 'react-redux';

import {resetPhone} from '../../../test/notifications';
import {store} from '../../redux/store';
import {PermissionCard} from './PermissionCard';
import {PermissionNotice} from './Topics/PermissionNotice';

const systemSays = authorizationStatus =>
  notifee.getNotificationSettings.mockResolvedValue({authorizationStatus});

test('a refusal removes the card, and the topics screen then links to the settings', async () => {
  resetPhone();
  systemSays(AuthorizationStatus.NOT_DETERMINED);
  notifee.requestPermission.mockImplementationOnce(async () =>
    systemSays(AuthorizationStatus.DENIED),
  );
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  render(
    <Provider store={store}>
      <PermissionCard />
      <PermissionNotice />
    </Provider>,
  );

  await userEvent.press(await screen.findByText('Turn on'));
  await screen.findByText('Notifications are disabled');
  expect(screen.queryByText('Never miss an alert')).toBeNull();
  await userEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();
});
