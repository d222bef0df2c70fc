import { Screen } from '../../components/Screen';

export const AuditLogScreen = () => <Screen title="AuditLog" />;
