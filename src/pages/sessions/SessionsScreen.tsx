import { Screen } from '../../components/Screen';

export const SessionsScreen = () => <Screen title="Sessions" />;
