import { Screen } from '../../components/Screen';

export const ServiceCardsScreen = () => <Screen title="ServiceCards" />;
