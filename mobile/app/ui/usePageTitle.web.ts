import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

export function usePageTitle(title: string | undefined) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const name = () => {
      if (title && (navigation?.isFocused() ?? true)) {
        document.title = title;
      }
    };
    name();
    return navigation?.addListener('focus', name);
  }, [navigation, title]);
}
