import {renderHook} from '@testing-library/react-native';

import {useArrival} from './useArrival';

test('each shortcut starts a tab afresh, and a plain return does not', () => {
  const startAfresh = jest.fn();
  const {result, rerender} = renderHook(
    ({params}) => useArrival(params, !!params.section, startAfresh),
    {initialProps: {params: {}}},
  );
  const params = {section: 'lostfound'};

  rerender({params});
  rerender({params});
  rerender({params: {}});
  expect(result.current).toBe(1);

  rerender({params: {...params}});
  expect(result.current).toBe(2);
  expect(startAfresh).toHaveBeenCalledTimes(2);
});
