import { Screen } from '../../components/Screen';

export const SignInScreen = () => <Screen title="SignIn" />;
