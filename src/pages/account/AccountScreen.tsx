import { Screen } from '../../components/Screen';

export const AccountScreen = () => <Screen title="Account" />;
