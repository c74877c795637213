const COMBINING_MARKS = /[\u0300-\u036f]/g;

function normalizeText(text) {
  return text.normalize("NFKD").replace(COMBINING_MARKS, "").toLowerCase();
}

/** Returns the projects whose name or site contains every word of `searchText`, ignoring case, width and accents. */
export function filterProjects(projects, searchText) {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return projects;
  return projects.filter((project) => {
    const projectText = normalizeText(`${project.name} ${project.siteLabel ?? ""}`);
    return words.every((word) => projectText.includes(word));
  });
}
