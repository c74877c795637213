import { render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";
import { PaperProvider } from "react-native-paper";
import { createI18n } from "../i18n/createI18n.js";
import { Dialog } from "./Dialog.js";

test("the view that holds the dialog fills the window", async () => {
  render(
    <I18nextProvider i18n={createI18n("en")}>
      <PaperProvider>
        <Dialog visible title="Delete project?" />
      </PaperProvider>
    </I18nextProvider>,
  );
  const expectedStyle = Platform.select({ ios: { flex: 1 }, android: { height: "100%" } });
  expect(await screen.findByTestId("modal-surface")).toHaveStyle(expectedStyle);
});
