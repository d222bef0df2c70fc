import { Screen } from '../../components/Screen';

export const AgeVerificationsScreen = () => <Screen title="AgeVerifications" />;
