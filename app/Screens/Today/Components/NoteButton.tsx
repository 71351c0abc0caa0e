import { Icon } from '@Components/Icon';
import { RoutineIcon } from '@Components/RoutineIcon';
import { Touchable, type TouchableProps } from '@Components/Touchable';
import { RADIUS } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import type { CategorizedRoutine } from '@Store/routineQueries';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface NoteButtonProps extends TouchableProps {
  routine: CategorizedRoutine;
  hasContent: boolean;
}

/** A completed routine's icon tile with a badge. It opens the note sheet. */
export function NoteButton({ routine, hasContent, ...touchableProps }: NoteButtonProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const styles = useStyles();
  const { solid, soft } = tints[routine.tint];
  const labelKey = hasContent ? 'today.row.editNote' : 'today.row.addNote';
  return (
    <Touchable aria-label={t(labelKey, { name: routine.name })} {...touchableProps}>
      <RoutineIcon routine={routine} isSolid />
      <View style={[styles.badge, { borderColor: soft }]}>
        <Icon
          name={hasContent ? 'document-text' : 'add'}
          size={hasContent ? 12 : 16}
          color={solid}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
