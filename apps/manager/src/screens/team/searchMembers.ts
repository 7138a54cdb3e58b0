import { matchesSearch, type Member } from '@tidystamp/domain';
import { partition } from 'es-toolkit/array';

function getSearchText({ name, email, phone }: Member): string {
  return [name, email, phone, phone?.replace(/\D/g, '')].join(' ');
}

/** Matches names, emails and phone numbers. Keeps the order, with disabled members last. */
export function searchMembers(members: Member[], searchQuery: string): Member[] {
  const matches = members.filter((member) => matchesSearch(getSearchText(member), searchQuery));
  return partition(matches, (member) => member.status !== 'disabled').flat();
}
