const nameCollator = new Intl.Collator('es', { numeric: true, sensitivity: 'base' });
const NAME_PARTICLE = /^(del?|las?|los|y)$/;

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
    .filter((word, index) => index === 0 || !NAME_PARTICLE.test(word))
    .slice(0, 2)
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}
