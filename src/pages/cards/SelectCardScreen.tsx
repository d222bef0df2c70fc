import { Screen } from '../../components/Screen';

export const SelectCardScreen = () => <Screen title="SelectCard" />;
