import { useRouteParams } from '../../hooks/useAppNavigation';
import { VerificationView } from './VerificationView';

export function AgeVerificationDetailScreen() {
  const { verificationId } = useRouteParams('AgeVerificationDetail');
  return <VerificationView verificationId={verificationId} />;
}
