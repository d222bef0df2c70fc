import { Screen } from '../../components/Screen';

export const EditNameScreen = () => <Screen title="EditName" />;
