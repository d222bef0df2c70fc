import { Screen } from '../../components/Screen';

export const NamePromptScreen = () => <Screen title="NamePrompt" />;
