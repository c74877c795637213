/**
 * Suspends the app's SQLite reads whose SQL contains `sqlFragment`.
 * Resolves to a function that rejects them, and every later one.
 */
export async function suspendDatabaseReads(page, sqlFragment) {
  const failure = await page.evaluateHandle(async (fragment) => {
    const connection = await window.swathlineDev.services.openDatabase(":memory:");
    const prototype = Object.getPrototypeOf(connection);
    const deferred = Promise.withResolvers();
    for (const methodName of ["getAllAsync", "getFirstAsync"]) {
      const readRows = prototype[methodName];
      prototype[methodName] = function (sql, params) {
        return sql.includes(fragment) ? deferred.promise : readRows.call(this, sql, params);
      };
    }
    return deferred;
  }, sqlFragment);
  return () => failure.evaluate((deferred) => deferred.reject(new Error("disk I/O error")));
}

/** Makes every later SQLite write of the app fail. */
export function failDatabaseWrites(page) {
  return page.evaluate(async () => {
    const connection = await window.swathlineDev.services.openDatabase(":memory:");
    Object.getPrototypeOf(connection).runAsync = () => Promise.reject(new Error("database or disk is full"));
  });
}
