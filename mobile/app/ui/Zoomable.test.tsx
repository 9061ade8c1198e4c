import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';

import {Zoomable} from './Zoomable';

function gestures() {
  const {gesture} = screen.UNSAFE_getByType(GestureDetector).props;
  const [, doubleTap, drag] = gesture.toGestureArray();
  return {doubleTap, drag};
}

const tapTwice = () =>
  act(async () => fireGestureHandler(gestures().doubleTap, [{x: 10, y: 10}]));

test('a swipe is left to the pager unless the photo is magnified', async () => {
  render(
    <Zoomable>
      <Text>Photo</Text>
    </Zoomable>,
  );
  fireEvent(screen.getByText('Photo'), 'layout', {
    nativeEvent: {layout: {width: 400, height: 800}},
  });
  expect(gestures().drag.config.enabled).toBe(false);
  await tapTwice();
  expect(gestures().drag.config.enabled).toBe(true);
  await tapTwice();
  expect(gestures().drag.config.enabled).toBe(false);
});
