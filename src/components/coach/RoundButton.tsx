import type { ReactNode } from 'react';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

const SIZE = 52;

/** The coach's primary action: send, or speak. */
export function RoundButton({
  icon,
  label,
  ...props
}: TouchableProps & { icon: IconName; label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={{
        width: SIZE,
        height: SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.full,
        backgroundColor: props.disabled ? colors.outline : colors.primary,
      }}
      {...props}
    >
      <Icon name={icon} size={24} color={props.disabled ? 'text' : 'onPrimary'} />
    </Touchable>
  );
}
