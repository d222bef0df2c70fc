import { Screen } from '../../components/Screen';

export const SessionDetailScreen = () => <Screen title="SessionDetail" />;
