import type { Member, Site } from '@tidystamp/domain';
import { Card, LANGUAGE_NAMES, Notice, Row, StatusBadge, Text } from '@tidystamp/ui';
import { compact } from 'es-toolkit/array';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberSummary } from './MemberSummary';

const MAX_SITE_BADGES = 8;

export function MemberCard({ member, sites }: { member: Member; sites: Site[] }): ReactNode {
  const { t } = useTranslation('manager');
  const assignedSites = sites.filter((site) => member.siteIds.includes(site.id));
  const unlistedCount = assignedSites.length - MAX_SITE_BADGES;
  const contactLines = compact([member.email, member.phone]).join('\n');

  return (
    <Card>
      <MemberSummary
        member={member}
        avatarSize="large"
        caption={`${contactLines} · ${LANGUAGE_NAMES[member.language]}`}
      />
      {assignedSites.length === 0 ? (
        <Notice tone="due" message={t('team.noSitesAssigned')} />
      ) : (
        <Row wrap gap="sm">
          {assignedSites.slice(0, MAX_SITE_BADGES).map((site) => (
            <StatusBadge key={site.id} icon={Building2} tone="primary" label={site.name} />
          ))}
          {unlistedCount > 0 && <Text variant="caption">+{unlistedCount}</Text>}
        </Row>
      )}
    </Card>
  );
}
