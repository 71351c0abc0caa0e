import { openDatabaseAsync } from 'expo-sqlite';

import { openNativeSqlite } from './nativeSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection(rows: unknown[][] = []) {
  const getAllAsync = jest.fn(async () => rows);
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync })),
    finalizeAsync: jest.fn(),
  };
  const database = { prepareAsync: jest.fn(async () => statement), execAsync: jest.fn() };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
  return { connection: await openNativeSqlite('test.db'), database, statement, getAllAsync };
}

it('binds the parameters and returns each row as an array of column values', async () => {
  const { connection, statement } = await openConnection([['a', null]]);

  expect(await connection.query('select ?, ?', ['a', null])).toEqual([['a', null]]);
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['a', null]);
});

it('finalizes a statement only after its rows have been read', async () => {
  const { connection, statement, getAllAsync } = await openConnection();
  getAllAsync.mockImplementation(async () => {
    await Promise.resolve();
    return [[statement.finalizeAsync.mock.calls.length]];
  });

  expect(await connection.query('select 1', [])).toEqual([[0]]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a statement that fails', async () => {
  const { connection, statement } = await openConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('SQLITE_FULL'));

  await expect(connection.query('select 1', [])).rejects.toThrow('SQLITE_FULL');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('executes a script unprepared, because preparing compiles only its first statement', async () => {
  const { connection, database } = await openConnection();

  await connection.execute('select 1; select 2');

  expect(database.execAsync).toHaveBeenCalledWith('select 1; select 2');
  expect(database.prepareAsync).not.toHaveBeenCalled();
});
