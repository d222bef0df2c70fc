import { Screen } from '../../components/Screen';

export const StationFormScreen = () => <Screen title="StationForm" />;
