import { Screen } from '../../components/Screen';

export const CardAgeCheckScreen = () => <Screen title="CardAgeCheck" />;
