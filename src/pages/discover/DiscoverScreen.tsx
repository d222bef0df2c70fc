import { Screen } from '../../components/Screen';

export const DiscoverScreen = () => <Screen title="Discover" />;
