import { type ReactNode, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useMember } from '@/core/auth/MemberProvider';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Column, Row } from './Layout';
import { Screen, type ScreenLayoutProps } from './Screen';
import { SyncBanner } from './sync/SyncBanner';
import { Text } from './Text';

interface Props extends Omit<ScreenLayoutProps, 'header' | 'refreshControl'> {
  overline?: string;
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
}

/** A tab's screen, with a large title, the sync banner and pull to refresh. */
export function TabScreen({ overline, title, actions, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const { sync } = useMember();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await sync.requestSync();
    setIsRefreshing(false);
  }

  const header = (
    <Column gap="sm" style={styles.header}>
      <Row style={styles.titleRow}>
        <Column fill>
          {overline && (
            <Text variant="overline" maxScale={1.3}>
              {overline}
            </Text>
          )}
          <Text variant="title" maxScale={1.15}>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
      <SyncBanner />
    </Column>
  );
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.textSecondary}
      colors={[colors.primaryText]}
      progressBackgroundColor={colors.surface}
    />
  );
  return <Screen header={header} refreshControl={refreshControl} {...props} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  titleRow: { minHeight: 52, marginRight: -SPACING.xs },
});
