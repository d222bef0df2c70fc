import { Screen } from '../../components/Screen';

export const CardsScreen = () => <Screen title="Cards" />;
