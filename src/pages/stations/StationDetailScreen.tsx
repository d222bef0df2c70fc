import { Screen } from '../../components/Screen';

export const StationDetailScreen = () => <Screen title="StationDetail" />;
