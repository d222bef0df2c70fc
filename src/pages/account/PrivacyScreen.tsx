import { Screen } from '../../components/Screen';

export const PrivacyScreen = () => <Screen title="Privacy" />;
