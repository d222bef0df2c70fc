import { Screen } from '../../components/Screen';

export const ScanScreen = () => <Screen title="Scan" />;
