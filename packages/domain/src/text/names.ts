const nameCollator = new Intl.Collator('es', { numeric: true, sensitivity: 'base' });

/** Returns a copy in natural order: "Restroom 2" precedes "Restroom 10". */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((first, second) => nameCollator.compare(first.name, second.name));
}

export function getFirstName(fullName: string): string {
  return fullName.split(/\s+/)[0] ?? fullName;
}

export function getInitials(fullName: string): string {
  return fullName
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}
