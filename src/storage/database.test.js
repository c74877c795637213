import { createDatabaseOpener, createTestRepositories } from "../../test/database.js";
import { createSampleProject } from "../../test/storageFixtures.js";
import { createDatabase } from "./database.js";

describe("transactions", () => {
  let database;
  const insertValue = (transaction, value) => transaction.run("INSERT INTO items VALUES (?)", [value]);
  const listValues = async () => (await database.getAll("SELECT value FROM items")).map((row) => row.value);

  async function failAfterInsert(transaction) {
    await insertValue(transaction, 1);
    transaction.markChanged("items");
    throw new Error("Disk full");
  }

  beforeEach(async () => {
    const connection = await createDatabaseOpener()("test.db");
    await connection.execAsync("CREATE TABLE items (value INTEGER)");
    database = createDatabase(connection);
  });

  test("a failure rolls back its own transaction and not an overlapping one", async () => {
    const failure = database.transact(failAfterInsert);
    const success = database.transact((transaction) => insertValue(transaction, 2));

    await expect(failure).rejects.toThrow("Disk full");
    await success;
    expect(await listValues()).toEqual([2]);
  });

  test("a read never sees uncommitted rows", async () => {
    const [, read] = await Promise.allSettled([database.transact(failAfterInsert), listValues()]);

    expect(read.value).toEqual([]);
  });

  test("subscribers are notified only of committed changes", async () => {
    const listener = jest.fn();
    database.subscribe(listener);

    await expect(database.transact(failAfterInsert)).rejects.toThrow();
    await database.transact(async (transaction) => transaction.markChanged("committed"));

    expect(listener.mock.calls).toEqual([[new Set(["committed"])]]);
  });
});

describe("an account's database", () => {
  test("keeps its rows and outbox across a restart", async () => {
    const openDatabase = createDatabaseOpener();
    const beforeRestart = await createTestRepositories({ openDatabase });
    await createSampleProject(beforeRestart);
    await beforeRestart.database.close();

    const afterRestart = await createTestRepositories({ openDatabase });

    expect(await afterRestart.projects.list()).toMatchObject([{ name: "Site A", syncState: "local" }]);
  });

  test("is not visible to another account on the device", async () => {
    const openDatabase = createDatabaseOpener();
    await createSampleProject(await createTestRepositories({ openDatabase, userId: "first" }));

    const secondAccount = await createTestRepositories({ openDatabase, userId: "second" });

    expect(await secondAccount.projects.list()).toEqual([]);
  });

  test("stores no row when its outbox entry cannot be written", async () => {
    const repositories = await createTestRepositories();
    await repositories.database.transact((transaction) =>
      transaction.runScript("CREATE TRIGGER refuse BEFORE INSERT ON outbox BEGIN SELECT RAISE(FAIL, 'full'); END"),
    );

    await expect(createSampleProject(repositories)).rejects.toThrow("full");

    expect(await repositories.projects.list()).toEqual([]);
  });

  test("is refused when a newer app has migrated it", async () => {
    const openDatabase = createDatabaseOpener();
    const { database } = await createTestRepositories({ openDatabase });
    await database.transact((transaction) => transaction.runScript("PRAGMA user_version = 999"));

    await expect(createTestRepositories({ openDatabase })).rejects.toThrow("Database version 999 is newer");
  });
});
