/**
 * @typedef {object} Reader
 * @property {(sql: string, params?: unknown[]) => Promise<object[]>} getAll
 * @property {(sql: string, params?: unknown[]) => Promise<object | null>} getFirst
 */

/**
 * @typedef {Reader & object} Transaction
 * @property {(sql: string, params?: unknown[]) => Promise<{ changes: number }>} run
 * @property {(sql: string) => Promise<void>} runScript
 * @property {(topic: string) => void} markChanged Names data whose subscribers are notified after the commit.
 */

/**
 * Wraps an expo-sqlite `connection` in one queue. Statements of overlapping transactions would otherwise interleave
 * on the connection, and a read could see uncommitted rows.
 */
export function createDatabase(connection) {
  const listeners = new Set();
  let queueTail = Promise.resolve();

  const reader = {
    getAll: (sql, params = []) => connection.getAllAsync(sql, params),
    getFirst: (sql, params = []) => connection.getFirstAsync(sql, params),
  };

  function enqueueOperation(operation) {
    const result = queueTail.then(operation);
    // The caller receives the rejection through `result`; the queue only needs to continue.
    queueTail = result.catch(() => {});
    return result;
  }

  async function runTransaction(operation) {
    const changedTopics = new Set();
    let result;
    await connection.execAsync("BEGIN IMMEDIATE");
    try {
      result = await operation({
        ...reader,
        run: (sql, params = []) => connection.runAsync(sql, params),
        runScript: (sql) => connection.execAsync(sql),
        markChanged: (topic) => changedTopics.add(topic),
      });
      await connection.execAsync("COMMIT");
    } catch (error) {
      // SQLite rolls back by itself on a full disk, and ROLLBACK then fails. The first error names the cause.
      await connection.execAsync("ROLLBACK").catch(() => {});
      throw error;
    }
    if (changedTopics.size > 0) listeners.forEach((listener) => listener(changedTopics));
    return result;
  }

  return {
    getAll: (sql, params) => enqueueOperation(() => reader.getAll(sql, params)),
    getFirst: (sql, params) => enqueueOperation(() => reader.getFirst(sql, params)),

    /** Runs `operation(transaction)` atomically. It must use `transaction` only: a queued call would deadlock. */
    transact: (operation) => enqueueOperation(() => runTransaction(operation)),

    /** Calls `listener(changedTopics)` after each commit that marked a topic. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Closes the connection after the queued operations. */
    close: () => enqueueOperation(() => connection.closeAsync()),
  };
}
