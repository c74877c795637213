import { getDocumentAsync } from "expo-document-picker";

export const secureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

export const files = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const { file } = assets[0];
    return { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};

export const sharing = {
  /** Downloads the file. */
  async shareFile({ fileName, content, mimeType }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};

export const printing = {
  /** Opens the browser's print dialog, which can save the PDF. */
  async sharePdf({ html }) {
    document.querySelector("iframe[name=print]")?.remove();
    const frame = Object.assign(document.createElement("iframe"), { name: "print", hidden: true, srcdoc: html });
    frame.onload = () => frame.contentWindow.print();
    document.body.append(frame);
  },
};
