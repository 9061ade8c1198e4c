import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Guard} from '../navigation/feature';
import {layout} from '../styles/layout';
import {RefusalScreen} from './RefusalScreen';
import {useRole} from './useRole';

interface Props {
  guard: Guard;
  children: ReactNode;
}

export function RoleGuard({guard, children}: Props) {
  const {role, isOperator, canPublish} = useRole();
  const isGuest = role === 'guest';
  const passes = {
    user: !isGuest,
    publisher: canPublish,
    operator: isOperator,
  }[guard];

  // When the session expires, a form stays mounted, out of sight, until sign-in.
  const [hasPassed, setHasPassed] = useState(passes);
  if (passes && !hasPassed) {
    setHasPassed(true);
  }

  return (
    <>
      {(passes || (hasPassed && isGuest)) && (
        <View style={passes ? layout.fill : styles.hidden}>{children}</View>
      )}
      {!passes && <RefusalScreen guard={guard} />}
    </>
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
});
