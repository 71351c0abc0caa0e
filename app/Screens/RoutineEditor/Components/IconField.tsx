import { Icon } from '@Components/Icon';
import { Row } from '@Components/Layout';
import { RoutineIcon } from '@Components/RoutineIcon';
import { Sheet } from '@Components/Sheet';
import { Touchable } from '@Components/Touchable';
import { resolveRoutineIconName, ROUTINE_ICON_NAMES } from '@Constants/icons';
import { RADIUS, SPACING } from '@Constants/theme';
import { createStyleHook } from '@Contexts/ThemeProvider';
import type { RoutineInput } from '@Domain/inputSchemas';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { routineCatalogQuery } from '@Store/routineQueries';
import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The routine's icon in its category's tint. Pressing it opens the icon picker. */
export function IconField({ control }: { control: Control<RoutineInput> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field } = useController({ control, name: 'iconName' });
  const categoryId = useWatch({ control, name: 'categoryId' });
  const catalog = useDatabaseQuery(routineCatalogQuery, undefined).data;
  const tint = catalog?.categories.find(({ id }) => id === categoryId)?.color ?? 'accent';
  const selectedName = resolveRoutineIconName(field.value);

  return (
    <>
      <Touchable
        aria-label={t('routineEditor.chooseIcon')}
        accessibilityValue={{ text: t(`icons.${selectedName}`) }}
        onPress={() => setIsPickerOpen(true)}
      >
        <RoutineIcon routine={{ iconName: selectedName, tint }} size={56} />
        <View style={styles.badge}>
          <Icon name="chevron-down" size={12} />
        </View>
      </Touchable>
      {isPickerOpen && (
        <Sheet title={t('routineEditor.chooseIcon')} onRequestClose={() => setIsPickerOpen(false)}>
          <Row role="radiogroup" isWrapping>
            {ROUTINE_ICON_NAMES.map((iconName) => (
              <Touchable
                key={iconName}
                role="radio"
                aria-label={t(`icons.${iconName}`)}
                aria-checked={iconName === selectedName}
                style={styles.option}
                onPress={() => {
                  field.onChange(iconName);
                  setIsPickerOpen(false);
                }}
              >
                <RoutineIcon
                  routine={{ iconName, tint }}
                  size={52}
                  isSolid={iconName === selectedName}
                />
              </Touchable>
            ))}
          </Row>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: { width: '20%', alignItems: 'center', paddingVertical: 5 },
}));
