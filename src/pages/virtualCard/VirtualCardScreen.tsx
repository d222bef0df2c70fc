import { Screen } from '../../components/Screen';

export const VirtualCardScreen = () => <Screen title="VirtualCard" />;
