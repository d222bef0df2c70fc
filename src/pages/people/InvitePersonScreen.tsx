import { Screen } from '../../components/Screen';

export const InvitePersonScreen = () => <Screen title="InvitePerson" />;
