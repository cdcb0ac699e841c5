import type { ReactNode } from 'react';

import { useServices } from '@/core/services/ServicesProvider';
import type { MealTarget } from '@/domain/food/types';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { StackScreen } from '../StackScreen';
import { SearchInsteadButton } from './SearchInsteadButton';

interface Props {
  screenTitle: string;
  title: string;
  message: string;
  target: MealTarget;
  /** Other ways to continue without the camera. */
  children: ReactNode;
}

export function CameraDeniedScreen(props: Props): ReactNode {
  const { screenTitle, title, message, target, children } = props;
  const { camera } = useServices();
  const footer = (
    <>
      <Button label="Open settings" onPress={() => camera.openSettings()} />
      <SearchInsteadButton target={target} />
    </>
  );
  return (
    <StackScreen isModal title={screenTitle} footer={footer}>
      <EmptyState icon="camera" title={title} message={message}>
        {children}
      </EmptyState>
    </StackScreen>
  );
}
