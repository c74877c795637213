import { expect, test } from "vitest";
import { editProject } from "../changes.js";
import { createSyncedAccount, describeContract } from "./describeContract.js";

describeContract("project edits", (backend) => {
  /** Pushes two concurrent edits, the office's first, and returns the tablet's result and the merged project. */
  async function editOnBoth(officeFields, tabletFields, settings) {
    const { tablet, office, project, readRecords } = await createSyncedAccount(backend, settings);
    await office.push(editProject(project, officeFields));
    const [result] = await tablet.push(editProject(project, tabletFields));
    const [{ data }] = await readRecords("project");
    return { result, data };
  }

  test("edits of different fields are both applied", async () => {
    const { result, data } = await editOnBoth({ name: "Quarry" }, { notes: "Gate code 4411" });
    expect(result.status).toBe("applied");
    expect(data).toMatchObject({ name: "Quarry", notes: "Gate code 4411" });
  });

  test("the same edit on two devices is no conflict", async () => {
    const fields = { name: "Quarry", notes: "Gate code 4411" };
    const { result, data } = await editOnBoth(fields, fields);
    expect(result.status).toBe("applied");
    expect(data).toMatchObject(fields);
  });

  test("two edits of the notes keep both texts", async () => {
    const { result, data } = await editOnBoth({ notes: "Call the foreman" }, { notes: "Gate code 4411" });
    expect(result).toMatchObject({ status: "conflict", code: "projectMerged" });
    expect(data.notes).toBe("Gate code 4411\n\n———\n\nCall the foreman");
  });

  test.each([
    ["en", "Name on another device: Quarry"],
    ["zh", "另一台设备上的名称：Quarry"],
  ])("two renames keep the earlier name in the notes, in language %s", async (language, notes) => {
    const { data } = await editOnBoth({ name: "Quarry" }, { name: "North pit" }, { language });
    expect(data).toMatchObject({ name: "North pit", notes });
  });

  test("two edits of the site never mix their coordinates", async () => {
    const { data } = await editOnBoth({ siteLabel: "Leeds", siteLat: 53.8 }, { siteLon: -1.5 });
    expect(data).toMatchObject({
      siteLabel: "Reading",
      siteLat: 51.45,
      siteLon: -1.5,
      notes: "Site on another device: Leeds (53.8, -0.97)",
    });
  });

  test("an edit queued behind a merge replaces only its own text", async () => {
    const { tablet, office, project, readRecords } = await createSyncedAccount(backend);
    await office.push(editProject(project, { notes: "Call the foreman" }));
    const firstEdit = editProject(project, { notes: "Gate code 4411" });
    await tablet.push(firstEdit, editProject(firstEdit, { notes: "Gate code 5522" }));
    expect((await readRecords("project"))[0].data.notes).toBe("Gate code 5522\n\n———\n\nCall the foreman");
  });

  test("notes can be cleared", async () => {
    const { tablet, project, readRecords } = await createSyncedAccount(backend);
    const firstEdit = editProject(project, { notes: "Gate code 4411" });
    await tablet.push(firstEdit, editProject(firstEdit, { notes: "" }));
    expect((await readRecords("project"))[0].data.notes).toBe("");
  });
});
