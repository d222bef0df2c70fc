import { Screen } from '../../components/Screen';

export const AgeChecksScreen = () => <Screen title="AgeChecks" />;
