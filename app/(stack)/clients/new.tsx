import type { ReactElement } from 'react';
import { ClientEditor } from '@/components/clients/client-editor';

export default function NewClientScreen(): ReactElement {
  return <ClientEditor />;
}
