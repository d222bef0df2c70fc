import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconSquare } from '../../components/IconSquare';
import { ListRow } from '../../components/list/ListRow';
import { RowGroup } from '../../components/list/RowGroup';
import { ProgressBar } from '../../components/ProgressBar';
import { Surface } from '../../components/Surface';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMembership } from '../../hooks/useMembership';
import type { Dashboard } from '../../services/dashboard';

const STEPS = [
  { name: 'hasProduct', routeName: 'ProductForm', isManagerOnly: true },
  { name: 'hasKeg', routeName: 'KegForm', isManagerOnly: true },
  { name: 'hasStation', routeName: 'StationForm', isManagerOnly: true },
  { name: 'hasKegOnTap', routeName: 'Kegs', isManagerOnly: true },
  { name: 'hasCard', routeName: 'IssueCards', isManagerOnly: false },
] as const;

export function SetupChecklist({ setup }: Pick<Dashboard, 'setup'>) {
  const { t } = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const isManager = useMembership().role === 'manager';
  const doneCount = STEPS.filter(({ name }) => setup?.[name]).length;
  if (!setup || doneCount === STEPS.length) return null;

  const progressText = t('setup.progress', { doneCount, stepCount: STEPS.length });
  return (
    <Surface className="pb-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="section" role="heading">
          {t('setup.title')}
        </Text>
        <Text variant="secondary">{progressText}</Text>
      </View>
      <ProgressBar progress={doneCount / STEPS.length} label={progressText} />
      <RowGroup onSurface>
        {STEPS.map(({ name, routeName, isManagerOnly }, index) => {
          const title = t(`setup.steps.${name}.title`);
          if (setup[name]) {
            const subtitle = t('setup.done');
            return <ListRow key={name} icon={TickCircle} tone="success" {...{ title, subtitle }} />;
          }
          const isAllowed = isManager || !isManagerOnly;
          return (
            <ListRow
              key={name}
              leading={
                <IconSquare>
                  <Text variant="rowTitle" color="accentText" maxFontSizeMultiplier={1.4}>
                    {index + 1}
                  </Text>
                </IconSquare>
              }
              title={title}
              subtitle={isAllowed ? t(`setup.steps.${name}.hint`) : t('setup.managerOnly')}
              onPress={isAllowed ? () => navigation.navigate(routeName) : undefined}
            />
          );
        })}
      </RowGroup>
    </Surface>
  );
}
