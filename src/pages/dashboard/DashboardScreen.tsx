import { Screen } from '../../components/Screen';

export const DashboardScreen = () => <Screen title="Dashboard" />;
