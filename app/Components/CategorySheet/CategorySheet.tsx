import { MAX_LENGTH } from '@Constants/limits';
import { findCategoryByName, isCategoryNameTaken, selectCategoryColor } from '@Domain/categories';
import { pickChangedFields } from '@Domain/changedFields';
import { type CategoryInput, categoryInputSchema } from '@Domain/inputSchemas';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useDiscardConfirmation } from '@Hooks/useDiscardConfirmation';
import { useFormResolver } from '@Hooks/useFormResolver';
import { useToast } from '@Hooks/useToast';
import { addCategory, updateCategory } from '@Store/categoryActions';
import type { Category } from '@Types/entities';
import type { PropsWithChildren } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { FormTextField } from '../FormTextField';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';
import { ColorPicker } from './ColorPicker';

const SUGGESTIONS = [
  { key: 'morning', color: 'amber' },
  { key: 'fitness', color: 'green' },
  { key: 'evening', color: 'violet' },
] as const;

interface CategorySheetProps {
  /** The live categories. */
  categories: readonly Category[];
  /** The category as it was when the sheet opened. Omit it to add one. */
  category?: Category;
  onAdded?: (categoryId: string) => void;
  onClose: () => void;
}

/** Adds or edits a category. `children` follow the Save button. */
export function CategorySheet(props: PropsWithChildren<CategorySheetProps>) {
  const { categories, category, onAdded, onClose, children } = props;
  const { t } = useTranslation();
  const { runAction } = useActionRunner();
  const confirmDiscard = useDiscardConfirmation();
  const showToast = useToast();
  const { control, formState, handleSubmit, setError, setValue } = useForm<CategoryInput>({
    resolver: useFormResolver(categoryInputSchema),
    mode: 'onChange',
    defaultValues: {
      name: category?.name ?? '',
      color: category?.color ?? selectCategoryColor(categories),
    },
  });
  const { isDirty } = formState;
  const isDeleted = category !== undefined && !categories.some(({ id }) => id === category.id);
  const suggestions = SUGGESTIONS.map(({ key, color }) => ({
    name: t(`categories.suggestions.${key}`),
    color,
  })).filter(({ name }) => !category && !findCategoryByName(categories, name));

  async function saveNewCategory(input: CategoryInput) {
    const existing = findCategoryByName(categories, input.name);
    await runAction(async (runtime) => {
      const categoryId = await addCategory(runtime, input);
      if (existing) {
        showToast({ kind: 'info', message: t('categories.exists', { name: existing.name }) });
      }
      onAdded?.(categoryId);
      onClose();
    });
  }

  async function saveChanges(initial: Category, input: CategoryInput) {
    const patch = pickChangedFields<CategoryInput>(initial, input);
    if (patch.name !== undefined && isCategoryNameTaken(categories, patch.name, initial.id)) {
      setError('name', { message: t('categories.nameTaken') });
    } else if (await runAction((runtime) => updateCategory(runtime, initial.id, patch))) {
      onClose();
    }
  }

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  function applySuggestion({ name, color }: CategoryInput) {
    setValue('name', name, { shouldDirty: true, shouldValidate: true });
    setValue('color', color, { shouldDirty: true });
  }

  const submit = handleSubmit((input) =>
    category && !isDeleted ? saveChanges(category, input) : saveNewCategory(input),
  );

  return (
    <Sheet
      title={t(category ? 'categories.edit' : 'categories.new')}
      isSwipeDisabled={isDirty}
      onRequestClose={() => void requestClose()}
    >
      {isDeleted && <Banner icon="trash" title={t('editor.deletedElsewhere')} />}
      <FormTextField
        control={control}
        name="name"
        label={t('categories.name')}
        lengthLimit={MAX_LENGTH.categoryName}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <Row gap="sm" isWrapping>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.name}
              label={suggestion.name}
              tint={suggestion.color}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </Row>
      )}
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
      />
      <Button
        label={t(isDeleted ? 'editor.saveAsNew' : 'common.save')}
        onPress={() => void submit()}
      />
      {!isDeleted && children}
    </Sheet>
  );
}
