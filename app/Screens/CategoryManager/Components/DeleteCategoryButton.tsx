import { Button } from '@Components/Button';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useConfirm } from '@Hooks/useConfirm';
import { deleteCategory } from '@Store/categoryActions';
import type { Category } from '@Types/entities';
import { useTranslation } from 'react-i18next';

interface DeleteCategoryButtonProps {
  category: Category;
  /** Includes inactive routines. */
  routineCount: number;
  onDeleted: () => void;
}

export function DeleteCategoryButton(props: DeleteCategoryButtonProps) {
  const { category, routineCount, onDeleted } = props;
  const { t } = useTranslation();
  const { runAction } = useActionRunner();
  const confirm = useConfirm();

  async function confirmAndDelete() {
    const shouldUncategorize = routineCount > 0;
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle', { name: category.name }),
      message: shouldUncategorize
        ? t('categories.moveMessage', { count: routineCount })
        : t('categories.deleteMessage'),
      confirmLabel: t(shouldUncategorize ? 'categories.moveAndDelete' : 'common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(async (runtime) => {
      await deleteCategory(runtime, category.id, { shouldUncategorize });
      onDeleted();
    });
  }

  return (
    <Button
      label={t('categories.delete')}
      variant="plainDanger"
      icon="trash-outline"
      onPress={() => void confirmAndDelete()}
    />
  );
}
