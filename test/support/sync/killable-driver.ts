/** Wraps `connection` for one app process, which can be killed between any two statements. */
export function createKillableDriver(connection) {
  let remainingStatementCount = Infinity;
  let notifyKilled;
  const killed = new Promise((resolve) => (notifyKilled = resolve));

  /** A killed process runs no further code, so its statements never settle. */
  function runStatement(statement) {
    if (remainingStatementCount-- > 0) return statement();
    notifyKilled();
    return new Promise(() => {});
  }

  return {
    execute: (sql) => runStatement(() => connection.execute(sql)),
    query: (sql, parameters) => runStatement(() => connection.query(sql, parameters)),
    close: async () => {},

    /** Resolves when the process reaches the statement after the next `statementCount`. */
    killAfter(statementCount) {
      remainingStatementCount = statementCount;
      return killed;
    },
    /** Kills the process now. Its open transaction is lost, as it is on a phone. */
    async kill() {
      remainingStatementCount = 0;
      // Queries run in order, so this one waits for those in flight.
      await connection.query('SELECT 1', []);
      // ROLLBACK fails outside a transaction, and SAVEPOINT opens one if there is none.
      await connection.execute('SAVEPOINT kill; ROLLBACK');
    },
  };
}
