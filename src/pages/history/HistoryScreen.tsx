import { Screen } from '../../components/Screen';

export const HistoryScreen = () => <Screen title="History" />;
