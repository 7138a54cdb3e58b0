/** Maps the path of each text in `areas` to the sorted names of its `{{placeholders}}`. */
export function listPlaceholders(areas, language) {
  function listEntries(node, path) {
    if (typeof node === 'string') return [[path, [...new Set(node.match(/{{\w+/g))].sort()]];
    return Object.entries(node).flatMap(([key, child]) => listEntries(child, `${path}.${key}`));
  }
  return Object.fromEntries(
    Object.entries(areas).flatMap(([area, texts]) => listEntries(texts[language], area)),
  );
}
