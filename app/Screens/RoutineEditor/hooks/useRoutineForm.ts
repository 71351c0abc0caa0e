import { DEFAULT_ROUTINE_ICON_NAME } from '@Constants/icons';
import { pickChangedFields } from '@Domain/changedFields';
import { getWeekday } from '@Domain/dates';
import { type RoutineInput, routineInputSchema, type RoutinePatch } from '@Domain/inputSchemas';
import { includesWeekday } from '@Domain/schedule';
import { useToday } from '@Hooks/useClock';
import { useConfirm } from '@Hooks/useConfirm';
import { useEditorActions } from '@Hooks/useEditorActions';
import { useFormResolver } from '@Hooks/useFormResolver';
import { useToast } from '@Hooks/useToast';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { addRoutine, deleteRoutine, updateRoutine } from '@Store/routineActions';
import type { Routine } from '@Types/entities';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface RoutineFormOptions {
  /** The routine as it was when the editor opened. Omit it to add one. */
  routine?: Routine;
  isDeleted?: boolean;
  preset?: Pick<RoutineInput, 'name' | 'iconName'>;
}

const NEW_ROUTINE: RoutineInput = {
  name: '',
  iconName: DEFAULT_ROUTINE_ICON_NAME,
  categoryId: null,
  repeatType: 'daily',
  weekdays: [],
  reminderTime: null,
  active: true,
};

function toInput(routine: Routine): RoutineInput {
  const { name, iconName, categoryId, repeatType, weekdays, reminderTime, active } = routine;
  return { name, iconName, categoryId, repeatType, weekdays, reminderTime, active };
}

/** `repeatType` and `weekdays` are one setting to the user, so they are saved together. */
function createPatch(initial: RoutineInput, input: RoutineInput): RoutinePatch {
  const { repeatType, weekdays, ...patch } = pickChangedFields(initial, input);
  const hasRepeatChanged = repeatType !== undefined || (weekdays && input.repeatType !== 'daily');
  return hasRepeatChanged
    ? { ...patch, repeatType: input.repeatType, weekdays: input.weekdays }
    : patch;
}

export function useRoutineForm({ routine, isDeleted = false, preset }: RoutineFormOptions) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();
  const initialInput = routine ? toInput(routine) : { ...NEW_ROUTINE, ...preset };
  const { control, formState, handleSubmit } = useForm<RoutineInput>({
    resolver: useFormResolver(routineInputSchema),
    mode: 'onChange',
    defaultValues: initialInput,
  });
  const { runAndClose, isBusy } = useEditorActions(formState.isDirty);

  function removeDetailScreens(routineId: string) {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(
        ({ name, params }) =>
          name !== 'RoutineDetail' || Reflect.get(params ?? {}, 'routineId') !== routineId,
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  const save = handleSubmit((input) =>
    runAndClose(async (runtime) => {
      if (routine && !isDeleted) {
        await updateRoutine(runtime, routine.id, createPatch(initialInput, input));
      } else {
        await addRoutine(runtime, input);
        if (!includesWeekday(input, getWeekday(today))) {
          showToast({ kind: 'success', message: t('routineEditor.addedForLater') });
        }
      }
      if (input.active && input.reminderTime !== null) {
        void runtime.reminders.requestPermissionIfNeeded();
      }
    }),
  );

  async function confirmAndDelete({ id, name }: Routine) {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle', { name }),
      message: t('routineEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAndClose(async (runtime) => {
      await deleteRoutine(runtime, id);
      removeDetailScreens(id);
    });
  }

  return { control, save, confirmAndDelete, isDeletedElsewhere: isDeleted && !isBusy };
}
