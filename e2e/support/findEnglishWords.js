/** Names, formats and abbreviations that Chinese surveyors write in Latin letters. */
const UNTRANSLATED_TERMS =
  /Swathline|English|DJI|Pilot|Litchi|Google|Earth|Android|iPad|App Key|Mavic|Matrice|Phantom|Mini|Enterprise|Multispectral|Pro\b|OpenDroneMap|WebODM|Pix4D\w*|PIX4D\w*|Metashape|Excel|GeoJSON|GeoNames|Shapefile|The Inter Project Authors|Inter|Ionicons|Ionic|Mission Hub|Simulated imagery|\S+@\S+|https?:\S*|\w*\.[a-z]{3,7}\b/g;

/** Resolves to the English words in the visible text, placeholders and accessibility labels of the app. */
export async function findEnglishWords(page) {
  const texts = await page.evaluate(() => {
    const readTexts = (element) => [
      element.getAttribute("aria-label"),
      element.getAttribute("placeholder"),
      ...[...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE).map((node) => node.data),
    ];
    return [...document.querySelectorAll("#root *")]
      .filter((element) => element.checkVisibility() && !element.closest("[data-testid^=simulator]"))
      .flatMap(readTexts);
  });
  return [
    ...new Set(
      texts
        .join(" ")
        .replace(UNTRANSLATED_TERMS, " ")
        .match(/[A-Za-z]*[a-z]{2,}[A-Za-z]*/g),
    ),
  ];
}
