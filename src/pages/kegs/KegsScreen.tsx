import { Screen } from '../../components/Screen';

export const KegsScreen = () => <Screen title="Kegs" />;
