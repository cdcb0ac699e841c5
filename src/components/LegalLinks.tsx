import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Row } from './Layout';
import { TextLink } from './TextLink';

/** Links to the terms and the privacy policy, after any links in `children`. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row wrap justify="center">
      {children}
      <TextLink label="Terms" onPress={() => navigation.navigate('Legal', { page: 'terms' })} />
      <TextLink
        label="Privacy policy"
        onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
      />
    </Row>
  );
}
