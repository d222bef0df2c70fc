import { Screen } from '../../components/Screen';

export const RequestVerificationScreen = () => <Screen title="RequestVerification" />;
