import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UpdateAccountRequest } from '../../api/generated';
import { ListRow } from '../../components/ListRow';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { useUpdateAccount } from '../../hooks/account';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getCurrentLocale } from '../../i18n/i18n';
import { languages } from '../../i18n/languages';
import { useToast } from '../../store/toast';
import { LanguageSheet } from './LanguageSheet';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const { t, i18n } = useTranslation();
  const { showSuccess } = useToast();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const update = useUpdateAccount();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const currentLocale = getCurrentLocale();

  function saveAccount(changes: UpdateAccountRequest): void {
    // The `t` of this closure is bound to the previous language.
    update.mutate(changes, { onSuccess: () => showSuccess(i18n.t('common.saved')) });
  }

  return (
    <Section title={t('settings.account')}>
      {update.isError && (
        <RequestError error={update.error} onRetry={() => saveAccount(update.variables)} />
      )}
      <RowGroup>
        <ListRow
          title={t('settings.language')}
          value={languages[currentLocale].name}
          trailing={update.isPending && <Spinner />}
          chevron={!update.isPending}
          disabled={!isOnline || update.isPending}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <SignOutRow />
        <ListRow
          title={t('settings.deleteAccount.title')}
          titleColor="danger"
          disabled={!isOnline}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {isLanguageSheetOpen && (
        <LanguageSheet
          value={currentLocale}
          onChange={(locale) => saveAccount({ locale })}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
    </Section>
  );
}
