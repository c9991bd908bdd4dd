import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type AccountSummary, useAccessActions, useAccounts } from '@/api/manage/access';
import { useAccount } from '@/api/session/account';
import { FilterBar, useListFilters } from '@/components/manage/parts/list-filters';
import { ListScreen } from '@/components/manage/parts/list-screen';
import { RecordCard } from '@/components/manage/parts/record-card';
import { useRunAction } from '@/components/shared/use-run-action';
import { ConfirmSheet } from '@/ui/feedback/confirm-sheet';
import { useItemSheet } from '@/ui/feedback/use-item-sheet';
import { useLocalizer } from '@/ui/i18n/localizer';
import { Avatar } from '@/ui/primitives/tile';

const ROLES = ['customer', 'sales', 'staff'] as const;

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const ownId = useAccount().id;
  const filters = useListFilters<AccountSummary['role']>();
  const accounts = useAccounts({ role: filters.group, search: filters.search });
  const sheet = useItemSheet<AccountSummary>();

  function renderAccount(account: AccountSummary): ReactElement {
    const openSheet = (): void => sheet.open(account);

    return <AccountCard account={account} onPress={account.id === ownId ? undefined : openSheet} />;
  }

  return (
    <ListScreen
      title={t('manage.accounts.title')}
      query={accounts}
      renderItem={renderAccount}
      filters={filters}
      header={
        <FilterBar
          filters={filters}
          placeholder={t('manage.accounts.search')}
          groups={ROLES.map((value) => ({ value, label: t(`manage.accounts.roles.${value}`) }))}
        />
      }
      empty={{
        icon: 'account-key-outline',
        title: t('manage.noResults.title'),
        message: t('manage.noResults.message'),
      }}
    >
      {sheet.item && (
        <AccountSheet account={sheet.item} isOpen={sheet.isOpen} onClose={sheet.close} />
      )}
    </ListScreen>
  );
}

/** A card without `onPress` is the user's own account. */
function AccountCard({
  account,
  onPress,
}: {
  account: AccountSummary;
  onPress?: () => void;
}): ReactElement {
  const { t, formatPhone } = useLocalizer();
  const role = t(`profile.roles.${account.role}`);
  const ownBadge = onPress
    ? undefined
    : ({ label: t('manage.accounts.own'), tone: 'info' } as const);

  return (
    <RecordCard
      picture={<Avatar name={account.full_name} />}
      title={account.full_name}
      caption={`${role} · ${formatPhone(account.phone)}\n${account.email}`}
      badge={
        account.is_disabled ? { label: t('manage.accounts.disabled'), tone: 'danger' } : ownBadge
      }
      onPress={onPress}
    />
  );
}

type AccountSheetProps = { account: AccountSummary; isOpen: boolean; onClose: () => void };

function AccountSheet({ account, isOpen, onClose }: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { setAccountDisabled } = useAccessActions();
  const runAction = useRunAction();
  const action = account.is_disabled ? 'enable' : 'disable';

  function confirmChange(): Promise<void> {
    return runAction(
      () => setAccountDisabled(account.id, action === 'disable').finally(onClose),
      t(`manage.accounts.${action}.done`),
    );
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={account.full_name}
      message={t(`manage.accounts.${action}.message`, { email: account.email })}
      confirmLabel={t(`manage.accounts.${action}.action`)}
      isDestructive={action === 'disable'}
      onConfirm={confirmChange}
      onClose={onClose}
    />
  );
}
