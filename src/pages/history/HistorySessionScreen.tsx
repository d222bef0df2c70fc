import { Screen } from '../../components/Screen';

export const HistorySessionScreen = () => <Screen title="HistorySession" />;
