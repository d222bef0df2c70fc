import { Screen } from '../../components/Screen';

export const PeopleScreen = () => <Screen title="People" />;
