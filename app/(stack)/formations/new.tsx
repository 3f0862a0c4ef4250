import type { ReactElement } from 'react';
import { FormationWizard } from '@/components/formations/formation-wizard';

export default function NewFormationScreen(): ReactElement {
  return <FormationWizard />;
}
