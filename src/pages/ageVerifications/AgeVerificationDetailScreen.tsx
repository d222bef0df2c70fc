import { Screen } from '../../components/Screen';

export const AgeVerificationDetailScreen = () => <Screen title="AgeVerificationDetail" />;
