import type { IconName } from '@Constants/icons';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import type { PropsWithChildren } from 'react';

import { HeroCard } from '../HeroCard';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';

interface TaskHeroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Introduces a screen's main task. `children` is the button that starts it. */
export function TaskHero({ icon, title, message, children }: PropsWithChildren<TaskHeroProps>) {
  const { onHero } = useTheme().colors;
  return (
    <HeroCard style={{ gap: SPACING.lg }}>
      <Icon name={icon} size={32} color={onHero} />
      <Column gap="xs">
        <Text role="heading" variant="heading" color={onHero}>
          {title}
        </Text>
        <Text color={onHero}>{message}</Text>
      </Column>
      {children}
    </HeroCard>
  );
}
