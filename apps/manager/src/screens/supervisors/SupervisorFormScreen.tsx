import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormFallbackScreen } from '../../components/FormFallbackScreen';
import { useSites } from '../../hooks/resources/useRecords';
import { useSupervisors } from '../../hooks/resources/useSupervisors';
import type { StackScreenProps } from '../../navigation/routeParams';
import { EditSupervisorForm } from './EditSupervisorForm';
import { InviteSupervisorForm } from './InviteSupervisorForm';

export function SupervisorFormScreen({ route }: StackScreenProps<'SupervisorForm'>): ReactNode {
  const { t } = useTranslation('manager');
  const sitesQuery = useSites();
  const supervisorsQuery = useSupervisors();
  const sites = sitesQuery.data;
  const supervisors = supervisorsQuery.data;

  // The listener drops a removed supervisor before the callable answers, so the record is retained.
  const listedSupervisor = supervisors?.find(({ id }) => id === route.params.userId);
  const [supervisor, setSupervisor] = useState(listedSupervisor);
  if (listedSupervisor && !supervisor) setSupervisor(listedSupervisor);

  if (!sites || !supervisors) {
    return (
      <FormFallbackScreen title={t('supervisors.title')} queries={[sitesQuery, supervisorsQuery]} />
    );
  }
  if (supervisor) {
    return <EditSupervisorForm supervisor={supervisor} sites={sites} />;
  }
  return <InviteSupervisorForm supervisors={supervisors} sites={sites} />;
}
