import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { ImportSource } from '@/domain/import/types';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { SOURCE_GUIDES } from './sourceGuides';

interface Props {
  source: ImportSource;
  onClose: () => void;
}

/** It has no picker button, because iOS dismisses a picker together with the modal that presents it. */
export function SourceGuideSheet({ source, onClose }: Props): ReactNode {
  const { colors } = useTheme();
  const { name, contents, steps, note } = SOURCE_GUIDES[source];
  return (
    <Sheet
      title={`Export from ${name}`}
      subtitle={contents}
      footer={<Button label="Got it" onPress={onClose} />}
      onClose={onClose}
    >
      {steps.map((step, index) => (
        <Row key={step} gap="md" align="flex-start" accessible>
          <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
            <Text variant="label" color="primaryText" maxScale={1.2}>
              {index + 1}
            </Text>
          </View>
          <Column fill style={styles.step}>
            <Text>{step}</Text>
          </Column>
        </Row>
      ))}
      <Banner icon="information-circle-outline" text={note} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  step: { paddingTop: SPACING.xs },
});
