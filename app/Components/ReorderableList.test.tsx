import { RuntimeProvider } from '@Contexts/RuntimeProvider';
import { createTestRuntime } from '@Test/support/testRuntime';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ReorderableList } from './ReorderableList';
import { Touchable } from './Touchable';

/** Rows with the same letter form a group. */
const ITEMS = ['a1', 'a2', 'b1', 'b2'];

async function performMove(item: string, actionName: 'moveUp' | 'moveDown') {
  const runtime = await createTestRuntime();
  const onMove = jest.fn(() => Promise.resolve(true));
  render(
    <GestureHandlerRootView>
      <RuntimeProvider runtime={runtime}>
        <I18nextProvider i18n={runtime.i18n}>
          <ReorderableList
            items={ITEMS}
            getKey={(key) => key}
            renderItem={(row) => <Touchable aria-label={row.item} {...row.dragProps} />}
            isSameGroup={(first, second) => first[0] === second[0]}
            onMove={onMove}
          />
        </I18nextProvider>
      </RuntimeProvider>
    </GestureHandlerRootView>,
  );
  const row = screen.getByRole('button', { name: item });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
  return onMove;
}

it('moves a row past the rest of its group', async () => {
  expect(await performMove('a1', 'moveDown')).toHaveBeenCalledWith('a1', ['a2', 'b1', 'a1', 'b2']);
});

it('does not move a row of the first group up', async () => {
  expect(await performMove('a2', 'moveUp')).not.toHaveBeenCalled();
});
