import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** A4 in points. iOS takes its margins from here, and Android from the document's `@page` rule. */
const PAGE_OPTIONS = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export const files = {
  /** Resolves to `{ name, sizeBytes, readBytes }` for the file that the user picks, or null when cancelled. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
};

export const sharing = {
  /** Opens the share sheet for `content`, a string or a Uint8Array, as a file named `fileName`. */
  async shareFile({ fileName, content, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};

export const printing = {
  /** Renders `html` to an A4 PDF named `fileName` and opens the share sheet for it. */
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    await sharing.shareFile({ fileName, content: await new File(uri).bytes(), mimeType: "application/pdf" });
  },
};
