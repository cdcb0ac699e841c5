import { getLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { PageIntro } from '@/components/PageIntro';
import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { useSnackbar } from '@/core/SnackbarProvider';
import { listHelpRegions } from '@/domain/helpLines';

export function HelpLinesScreen(): ReactNode {
  const showSnackbar = useSnackbar();
  const callNumber = (number: string): Promise<unknown> =>
    Linking.openURL(`tel:${number.replaceAll(' ', '')}`).catch(() =>
      showSnackbar({ text: `This device can’t make calls. Dial ${number} from a phone.` }),
    );

  return (
    <StackScreen title="Help lines" gap="xl">
      <PageIntro
        title="You don’t have to handle it alone"
        text="If you’re in danger or thinking of hurting yourself, call now. These lines are free and open all day and night."
      />
      {listHelpRegions(getLocales()[0]?.regionCode).map(({ name, lines }) => (
        <Section key={name} title={name}>
          <ListGroup>
            {lines.map(({ title, number, isEmergency }) => (
              <ListRow
                key={number}
                icon={isEmergency ? 'medkit' : 'call'}
                tone={isEmergency ? 'period' : 'fertile'}
                title={title}
                numeral={{ text: number, label: number }}
                onPress={() => callNumber(number)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      <Text color="textSecondary">
        Anywhere else, call your local emergency number or go to the nearest hospital.
      </Text>
    </StackScreen>
  );
}
