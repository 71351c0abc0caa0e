import type { IconName } from '@Constants/icons';
import type { TintName } from '@Constants/theme';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { TaskLayout } from './TaskLayout';

interface TaskResultProps {
  icon: IconName;
  tint: TintName;
  title: string;
  message: string;
  footer: ReactNode;
}

/** How a task ended. `children` are details below the message. */
export function TaskResult({ footer, children, ...props }: PropsWithChildren<TaskResultProps>) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(props.title), [props.title]);
  return (
    <TaskLayout footer={footer}>
      <EmptyState {...props}>
        <Column gap="md" style={{ alignSelf: 'stretch' }}>
          {children}
        </Column>
      </EmptyState>
    </TaskLayout>
  );
}
