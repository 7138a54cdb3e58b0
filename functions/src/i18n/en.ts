import { LIMITS } from '@tidystamp/domain';

export const ENGLISH_TEXTS = {
  email: { linkFallback: 'If the button doesn’t work, open this link on your phone:' },
  memberInvite: {
    formatSubject: (organizationName: string): string => `Your access link for ${organizationName}`,
    formatHeading: (firstName: string): string => `Hi, ${firstName}`,
    formatIntroduction: (organizationName: string): string =>
      `${organizationName} uses Tidystamp Crew to record cleanings. Open your link on your phone to start. You don’t need a password.`,
    action: 'Open my access link',
    footer: `This link is only for you, so don’t share it. It works for ${LIMITS.inviteValidityDays} days.`,
  },
  supervisorInvite: {
    formatSubject: (organizationName: string): string => `Join ${organizationName} on Tidystamp`,
    formatIntroduction: (managerName: string): string =>
      `${managerName} invited you as a supervisor. Open the invitation on your phone to see the cleanings, alerts and issues at your sites.`,
    action: 'Accept invitation',
    footer: `This invitation works once and expires in ${LIMITS.inviteValidityDays} days. If you weren’t expecting it, you can ignore it.`,
  },
  missed: {
    formatSiteTitle: (missedCount: number, siteName: string): string =>
      missedCount === 1
        ? `Missed cleaning at ${siteName}`
        : `${missedCount} missed cleanings at ${siteName}`,
    formatMultiSiteTitle: (missedCount: number, siteCount: number): string =>
      `${missedCount} missed cleanings at ${siteCount} sites`,
    formatRemainingZones: (zoneCount: number): string =>
      zoneCount === 1 ? '1 more zone' : `${zoneCount} more zones`,
    formatRemainingCleanings: (missedCount: number): string =>
      missedCount === 1 ? 'And 1 more cleaning' : `And ${missedCount} more cleanings`,
    footer:
      'Open Alerts in Tidystamp for the details. You got this email because we couldn’t notify your phone. You can turn alerts off in Settings.',
  },
  issue: { formatTitle: (siteName: string): string => `New issue at ${siteName}` },
  invitePage: {
    title: 'Your Tidystamp link',
    member: {
      heading: 'Your access link is ready',
      introduction:
        'Open the app on this phone to start recording your cleanings. You don’t need a password.',
    },
    supervisor: {
      heading: 'You’re invited as a supervisor',
      introduction:
        'Open the app on this phone to join your team and see the cleanings at your sites.',
    },
    incomplete: {
      heading: 'This link is incomplete',
      introduction:
        'Part of it was cut off. Tap the link in the original message, or ask your manager to send a new one.',
    },
    openApp: 'Open the app',
    installHeading: 'Don’t have the app yet?',
    formatInstallHint: (productName: string): string =>
      `Install ${productName}, then come back to this page.`,
    appStore: 'Download on the App Store',
    playStore: 'Get it on Google Play',
    scriptDisabled: 'Turn on JavaScript in your browser to open this link.',
  },
};

export type Texts = typeof ENGLISH_TEXTS;
