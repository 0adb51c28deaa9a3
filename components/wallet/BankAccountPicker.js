import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { useRemoveBankAccount } from '../../hooks/useBankAccounts';
import { getErrorMessage } from '../../services/api/errorMessages';
import { ConfirmDialog, ListCard, ListRow, Notice, SectionHeading, showToast } from '../ui';
import BankAccountRow from './BankAccountRow';

export default function BankAccountPicker({ accounts, selectedId, onSelect }) {
  const navigation = useNavigation();
  const removal = useRemoveBankAccount();
  const [accountToRemove, setAccountToRemove] = useState(null);
  const openAddAccount = () => navigation.navigate('AddBankAccount');

  function closeRemovalDialog() {
    setAccountToRemove(null);
    removal.reset();
  }

  function removeAccount() {
    removal.mutate(accountToRemove.id, {
      onSuccess() {
        closeRemovalDialog();
        showToast('Bank account removed');
      },
    });
  }

  return (
    <>
      <SectionHeading
        title="Pay to"
        action={
          accounts.length > 0 && { icon: 'plus', label: 'Add account', onPress: openAddAccount }
        }
      />
      {accounts.length === 0 ? (
        <ListCard>
          <ListRow
            icon="bank-plus"
            title="Add a bank account"
            subtitle="It must be a New Zealand account in your name."
            onPress={openAddAccount}
          />
        </ListCard>
      ) : (
        <View role="radiogroup" aria-label="Bank account">
          <ListCard>
            {accounts.map((account) => (
              <BankAccountRow
                key={account.id}
                account={account}
                selected={account.id === selectedId}
                onSelect={() => onSelect(account.id)}
                onRemove={() => setAccountToRemove(account)}
              />
            ))}
          </ListCard>
        </View>
      )}
      <ConfirmDialog
        visible={accountToRemove !== null}
        icon="bank-remove"
        title="Remove this account?"
        message={`If you add the account ending ${accountToRemove?.accountEnding} again, we’ll need to verify it again.`}
        confirmLabel="Remove"
        destructive
        busy={removal.isPending}
        onConfirm={removeAccount}
        onCancel={closeRemovalDialog}
      >
        {removal.isError && <Notice tone="error" message={getErrorMessage(removal.error)} />}
      </ConfirmDialog>
    </>
  );
}
