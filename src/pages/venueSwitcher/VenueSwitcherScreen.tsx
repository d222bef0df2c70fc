import { Screen } from '../../components/Screen';

export const VenueSwitcherScreen = () => <Screen title="VenueSwitcher" />;
