import { CheckDetail } from '@/components/hygiene/CheckDetail';
import { useRouteParams } from '@/navigation/types';

export function HygieneCheckScreen() {
  return <CheckDetail id={useRouteParams<'HygieneCheck'>().checkId} />;
}
