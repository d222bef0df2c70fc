import { Screen } from '../../components/Screen';

export const MyCardsScreen = () => <Screen title="MyCards" />;
