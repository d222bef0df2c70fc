import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';

import { FormTextField } from '../../components/form/fields';
import { FormScreen } from '../../components/form/FormScreen';
import { RowGroup } from '../../components/list/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { OptionRows } from '../../components/sheets/OptionSheet';
import { Surface } from '../../components/Surface';
import { createChoiceRule, emailRule } from '../../domain/fieldRules';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useForm } from '../../hooks/useForm';
import { useMembership } from '../../hooks/useMembership';
import { useCreateInvitation } from '../../services/people';
import { ROLE_ICONS, ROLES } from './roles';

const schema = object({ email: emailRule, role: createChoiceRule(ROLES) });

export function InvitePersonScreen() {
  const { t } = useTranslation(['people', 'common']);
  const navigation = useAppNavigation();
  const { venue } = useMembership();
  const creation = useCreateInvitation(venue.id);
  const form = useForm({
    initialValues: { email: useRouteParams('InvitePerson')?.email ?? '', role: 'operator' },
    schema,
    onSubmit: (values) => creation.mutateAsync(values),
    successMessage: ({ email }) => t('invite.success', { email }),
    onSuccess: () => navigation.popTo('People', { tab: 'invitations' }),
  });

  const roleOptions = ROLES.map((role) => ({
    value: role,
    label: t(`common:roles.${role}`),
    description: t(`roleDescriptions.${role}`),
    icon: ROLE_ICONS[role],
  }));

  return (
    <FormScreen
      title={t('invite.title')}
      subtitle={venue.name}
      form={form}
      submitLabel={t('invite.submit')}
    >
      <Surface>
        <FormTextField
          form={form}
          name="email"
          icon={Sms}
          label={t('invite.email')}
          hint={t('invite.emailHint')}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Surface>
      <SectionHeader title={t('invite.role')} />
      <View role="radiogroup" aria-label={t('invite.role')}>
        <RowGroup>
          <OptionRows
            options={roleOptions}
            value={form.values.role}
            onSelect={(role) => void form.setFieldValue('role', role)}
          />
        </RowGroup>
      </View>
    </FormScreen>
  );
}
