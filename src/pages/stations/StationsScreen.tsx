import { Screen } from '../../components/Screen';

export const StationsScreen = () => <Screen title="Stations" />;
