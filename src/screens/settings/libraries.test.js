import { dependencies } from "../../../package.json";
import libraries from "./libraries.json";

test("the credits list every production dependency (run `npm run licenses` to update them)", () => {
  expect(libraries.map(({ name }) => name)).toEqual(Object.keys(dependencies));
});
