import { setISODay } from 'date-fns/setISODay';
import { useTranslation } from 'react-i18next';

import { formatHour } from '../../domain/hour';
import { useFormat } from '../../hooks/useFormat';
import { useMembership } from '../../hooks/useMembership';
import type { reports } from '../../i18n/locales/en/reports';
import type { AuditChange, AuditEntry } from '../../services/audit';

type AuditValue = AuditChange['newValue'];

type FieldName = keyof typeof reports.audit.fields;

/** These actions record a new value that replaced nothing. */
const CREATING_ACTIONS: AuditEntry['action'][] = [
  'product_created',
  'happy_hour_created',
  'station_created',
  'service_card_issued',
  'cards_exported',
  'member_invited',
  'member_joined',
];

/** The translation key prefix of each field whose value is an option. */
const OPTION_PREFIXES: Partial<Record<string, string>> = {
  color: 'products:colors',
  servicePurpose: 'cards:purposes',
  role: 'common:roles',
};

/** Puts audit entries into words. A field or option that this version lacks is shown as it is. */
export function useAuditText() {
  const { t } = useTranslation(['reports', 'products', 'cards', 'common']);
  const { venue } = useMembership();
  const format = useFormat(venue.timezone);
  const formatLocally = useFormat();

  function describeNumber(field: string, value: number): string {
    if (field.endsWith('Minor')) return format.money(value, venue.currency);
    if (field === 'remainingMl') return format.volume(value);
    if (field === 'maxPourMl') return format.millilitres(value);
    if (field === 'abv') return format.abv(value);
    if (field === 'discountPercent') return `${value}%`;
    if (field === 'businessDayStartHour') return formatHour(value);
    return format.numberInput(value);
  }

  function describeString(field: string, value: string): string {
    if (field === 'lastCleanedAt') return format.dateTime(value);
    if (field === 'startTime' || field === 'endTime') return value.slice(0, 'HH:mm'.length);
    const optionPrefix = OPTION_PREFIXES[field];
    return optionPrefix ? t(`${optionPrefix}.${value}`, { defaultValue: value }) : value;
  }

  function describeList(field: string, values: (string | number)[]): string {
    if (field === 'productIds') return t('audit.values.productCount', { count: values.length });
    const getWeekdayName = (isoDay: string | number) =>
      formatLocally.datePattern(setISODay(new Date(), Number(isoDay)), 'EEE');
    return (field === 'weekdays' ? values.map(getWeekdayName) : values).join(', ');
  }

  function describeValue(field: string, value: AuditValue): string {
    if (value === null || value === '') {
      return t(field === 'productIds' ? 'audit.values.allProducts' : 'audit.values.none');
    }
    if (typeof value === 'boolean') return t(value ? 'audit.values.yes' : 'audit.values.no');
    if (typeof value === 'number') return describeNumber(field, value);
    return typeof value === 'string' ? describeString(field, value) : describeList(field, value);
  }

  function describeChange({ action }: AuditEntry, { field, oldValue, newValue }: AuditChange) {
    // A keg that replaces one of the same product has equal values.
    const hasOneValue = CREATING_ACTIONS.includes(action) || oldValue === newValue;
    return t(hasOneValue ? 'audit.initialValue' : 'audit.change', {
      field: t(`audit.fields.${field as FieldName}`, { defaultValue: field }),
      oldValue: describeValue(field, oldValue),
      newValue: describeValue(field, newValue),
    });
  }

  function describeAction({ action, byName, subjectLabel, subjectName }: AuditEntry): string {
    return t(`audit.actions.${action}`, {
      actor: byName ?? t('audit.someone'),
      label: subjectLabel,
      person: subjectName ?? t('audit.unnamedPerson'),
      defaultValue: action,
    });
  }

  return { describeAction, describeChange };
}
