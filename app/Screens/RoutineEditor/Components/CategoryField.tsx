import { CategorySheet } from '@Components/CategorySheet/CategorySheet';
import { Chip } from '@Components/Chip';
import { FormSection } from '@Components/FormSection';
import { IconButton } from '@Components/IconButton';
import { Row } from '@Components/Layout';
import { QueryFallback } from '@Components/QueryFallback';
import { RADIUS } from '@Constants/theme';
import type { RoutineInput } from '@Domain/inputSchemas';
import { Portal } from '@gorhom/portal';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useDoubleTapGuard } from '@Hooks/useDoubleTapGuard';
import { routineCatalogQuery } from '@Store/routineQueries';
import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

/** Pressing the selected category again leaves the routine uncategorized. */
export function CategoryField({ control }: { control: Control<RoutineInput> }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { isGuarding, startGuard } = useDoubleTapGuard();
  const { field } = useController({ control, name: 'categoryId' });
  const query = useDatabaseQuery(routineCatalogQuery, undefined);
  if (!query.isSuccess) return <QueryFallback query={query} />;

  const { categories } = query.data;
  const addButtonProps = {
    icon: 'add',
    label: t('categories.new'),
    onPress: () => setIsAdding(true),
  } as const;
  return (
    <FormSection title={t('routineEditor.category')}>
      <Row gap="sm" isWrapping>
        {categories.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            tint={color}
            isSelected={id === field.value}
            onPress={() => field.onChange(id === field.value ? null : id)}
          />
        ))}
        {categories.length === 0 ? (
          <Chip {...addButtonProps} />
        ) : (
          <IconButton {...addButtonProps} style={{ borderRadius: RADIUS.pill }} />
        )}
      </Row>
      {isAdding && (
        <CategorySheet
          categories={categories}
          onAdded={(categoryId) => {
            field.onChange(categoryId);
            startGuard();
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
      {/* The sheet's Save covers the editor's Save, so this view absorbs a second tap. */}
      {isGuarding && (
        <Portal>
          <View key="doubleTapGuard" collapsable={false} style={StyleSheet.absoluteFill} />
        </Portal>
      )}
    </FormSection>
  );
}
