import { resolveRoutineIconName } from '@Constants/icons';
import type { CategorizedRoutine } from '@Store/routineQueries';

import { IconTile } from './IconTile';

interface RoutineIconProps {
  routine: Pick<CategorizedRoutine, 'iconName' | 'tint'>;
  size?: number;
  isSolid?: boolean;
}

export function RoutineIcon({ routine, ...tileProps }: RoutineIconProps) {
  return (
    <IconTile icon={resolveRoutineIconName(routine.iconName)} tint={routine.tint} {...tileProps} />
  );
}
