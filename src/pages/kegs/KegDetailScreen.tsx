import { Screen } from '../../components/Screen';

export const KegDetailScreen = () => <Screen title="KegDetail" />;
