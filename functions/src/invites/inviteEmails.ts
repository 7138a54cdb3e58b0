import { getFirstName, type Member, type User } from '@tidystamp/domain';
import type { MailContent } from '../dependencies';
import { TEXTS } from '../i18n/texts';
import { renderEmail } from '../notifications/renderEmail';

export function buildMemberInviteEmail(
  member: Member,
  organizationName: string,
  url: string,
): MailContent {
  const texts = TEXTS[member.language].memberInvite;
  return renderEmail({
    language: member.language,
    productName: 'Tidystamp Crew',
    subject: texts.formatSubject(organizationName),
    heading: texts.formatHeading(getFirstName(member.name)),
    sections: [{ lines: [texts.formatIntroduction(organizationName)] }],
    action: { label: texts.action, url },
    footer: texts.footer,
  });
}

/** In the manager's language: the recipient has not chosen one yet. */
export function buildSupervisorInviteEmail(
  manager: User,
  organizationName: string,
  url: string,
): MailContent {
  const texts = TEXTS[manager.language].supervisorInvite;
  return renderEmail({
    language: manager.language,
    productName: 'Tidystamp',
    subject: texts.formatSubject(organizationName),
    heading: texts.formatSubject(organizationName),
    sections: [{ lines: [texts.formatIntroduction(manager.name)] }],
    action: { label: texts.action, url },
    footer: texts.footer,
  });
}
