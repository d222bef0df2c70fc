import { Screen } from '../../components/Screen';

export const HomeScreen = () => <Screen title="Home" />;
