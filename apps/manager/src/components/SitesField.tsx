import type { Site } from '@tidystamp/domain';
import { Field, MultiSelectField, type ControlledFieldProps } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

interface SitesFieldProps<Values extends FieldValues> extends Omit<
  ControlledFieldProps<Values>,
  'label'
> {
  sites: Site[];
}

export function getPreselectedSiteIds(sites: Site[], siteId?: string): string[] {
  if (siteId) return [siteId];
  return sites.length === 1 ? sites.map((site) => site.id) : [];
}

/** Assigns sites to a member or a supervisor. */
export function SitesField<Values extends FieldValues>({
  sites,
  ...fieldProps
}: SitesFieldProps<Values>): ReactNode {
  const { t } = useTranslation('manager');
  const label = t('team.form.sites');
  if (sites.length === 0) return <Field label={label} hint={t('team.form.noSites')} />;

  const options = sites.map((site) => ({
    value: site.id,
    label: site.name,
    description: site.address ?? undefined,
  }));
  return <MultiSelectField {...fieldProps} label={label} options={options} />;
}
