import type { ReactNode } from 'react';
import type { ToolProps } from '../../host/toolRoutes';
import { DefaultPlayerForm } from './DefaultPlayerForm';
import { HiscoresScreen } from './HiscoresScreen';

export function HiscoresTool({ params }: ToolProps<'hiscores'>): ReactNode {
  if (params.view === 'default-player') return <DefaultPlayerForm />;
  return <HiscoresScreen params={params} />;
}
