import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { useToast } from '@/components/ui/Toast';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectUnsentCount } from '@/store/outbox';
import { deleteAccount, selectIsAdvisor, signOut } from '@/store/session';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUnsentCount);
  return (
    <ConfirmDialog
      icon="logout"
      title={t('signOut.question')}
      description={count > 0 ? undefined : t('signOut.description')}
      confirmLabel={t(count > 0 ? 'signOut.confirmUnsent' : 'signOut.action')}
      isDestructive={count > 0}
      onConfirm={() => dispatch(signOut()).unwrap()}
      onClose={onClose}
    >
      {count > 0 && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          title={t('signOut.unsent', { count })}
          description={t('signOut.unsentDescription')}
        />
      )}
    </ConfirmDialog>
  );
}

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isAdvisor = useAppSelector(selectIsAdvisor);
  return (
    <ConfirmDialog
      isDestructive
      icon="account-remove-outline"
      title={t('deletion.question')}
      description={t(isAdvisor ? 'deletion.advisor' : 'deletion.farmer')}
      confirmLabel={t('deletion.confirm')}
      closeLabel={t('deletion.cancel')}
      onConfirm={async () => {
        await dispatch(deleteAccount()).unwrap();
        showToast(t('deletion.done'));
      }}
      onClose={onClose}
    />
  );
}
