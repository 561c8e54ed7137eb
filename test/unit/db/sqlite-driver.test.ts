import { createSqliteDriver } from '@/services/device/sqlite-driver';

/** Each statement echoes its latest parameters, as a native one keeps only its latest cursor. */
function openDriver() {
  const statements = [];
  async function prepareAsync() {
    let cursor;
    const statement = {
      async executeForRawResultAsync(parameters) {
        if (parameters.includes('invalid')) throw new Error('Constraint failed');
        cursor = [parameters];
        return { getAllAsync: async () => cursor };
      },
      finalizeAsync: jest.fn(async () => undefined),
    };
    statements.push(statement);
    return statement;
  }
  return { statements, driver: createSqliteDriver({ prepareAsync, closeAsync: jest.fn() }) };
}

test('prepares a repeated query once, and finalizes it on close', async () => {
  const { driver, statements } = openDriver();
  await driver.query('select ?', [1]);
  await driver.query('select ?', [2]);
  await driver.close();

  expect(statements).toHaveLength(1);
  expect(statements[0].finalizeAsync).toHaveBeenCalledTimes(1);
});

test('gives concurrent runs of one query their own rows', async () => {
  const { driver } = openDriver();
  await driver.query('select ?', [0]);

  const results = await Promise.all([driver.query('select ?', [1]), driver.query('select ?', [2])]);

  expect(results).toEqual([[[1]], [[2]]]);
});

test('discards a statement that failed', async () => {
  const { driver, statements } = openDriver();
  await expect(driver.query('select ?', ['invalid'])).rejects.toThrow('Constraint failed');
  await driver.query('select ?', [1]);

  expect(statements.map(({ finalizeAsync }) => finalizeAsync.mock.calls.length)).toEqual([1, 0]);
});
